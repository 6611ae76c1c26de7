const url = new URL(window.location.href);

export const requestedScenarioName = url.searchParams.get('scenario');

// Without the parameter, a reload keeps the data.
url.searchParams.delete('scenario');
window.history.replaceState(null, '', url);

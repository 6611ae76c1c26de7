export { RenderFailureScreen as ErrorBoundary } from '../src/screens/shell/RenderFailureScreen';
export { RootLayout as default } from '../src/screens/shell/RootLayout';

// A sheet that a link opens has the tabs below it.
export const unstable_settings = { anchor: '(tabs)' };

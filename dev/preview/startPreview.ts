import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '../../src/adapters/createCommonServices';
import { getRuntime } from '../../src/getRuntime';
import type { Runtime } from '../../src/startRuntime';
import { createDevServices, type DevServices } from '../createDevServices';
import { loadBrowserFileStore } from '../fakes/loadBrowserFileStore';
import { addSampleClips } from '../samples/addSampleClips';
import type { Scenario } from '../scenarios/Scenario';
import { SCENARIOS } from '../scenarios/scenarios';

import { requestedScenarioName } from './requestedScenarioName';

const INITIALIZED_KEY = 'previewInitialized';

export type PreviewSession = { services: DevServices; runtime: Runtime | null };

/** Starts from `?scenario=NAME`, from `first-launch` on the first visit, or from the stored data. */
export async function startPreview(): Promise<PreviewSession> {
  const scenario = await selectScenario(requestedScenarioName);
  if (scenario) await resetStorage();
  const services = createDevServices(await loadBrowserFileStore(scenario !== null));
  if (scenario && !scenario.showsOnboarding)
    await services.flagStore.setFlag('onboardingCompleted');
  await scenario?.prepareServices?.(services);

  // The app shows its own screen for a failed start.
  const runtime = await getRuntime(services).catch(() => null);
  if (runtime && scenario) {
    if (scenario.isPremium) await runtime.purchases.purchasePremium();
    if (scenario.hasSampleClips) await addSampleClips(runtime);
    await scenario.prepareRuntime?.(runtime, services);
  }
  return { services, runtime };
}

async function selectScenario(name: string | null): Promise<Scenario | null> {
  if (name === null) {
    return (await AsyncStorage.getItem(INITIALIZED_KEY)) ? null : SCENARIOS['first-launch'];
  }
  if (!(name in SCENARIOS)) {
    throw new Error(
      `Unknown scenario=${name}; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  return SCENARIOS[name];
}

async function resetStorage(): Promise<void> {
  await AsyncStorage.clear();
  await AsyncStorage.setItem(INITIALIZED_KEY, 'true');
  // Deleting a database that does not exist is an error, so it is opened first.
  await (await openDatabaseAsync(DATABASE_NAME)).closeAsync();
  await deleteDatabaseAsync(DATABASE_NAME);
}

import type { Runtime } from '../../src/startRuntime';

export async function addSampleClips(_runtime: Runtime): Promise<void> {}

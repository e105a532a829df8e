import { createRuntime, type Runtime } from './create-runtime';
import { deviceEdges } from './device-edges';

/** The one runtime that the screens and the background task share. */
export const runtime: Runtime = createRuntime(deviceEdges);

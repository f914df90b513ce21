import { createCore } from './runtime/createCore';
import { createSessionServices } from './runtime/createSessionServices';
import { subscribeToSynchronizationTriggers } from './runtime/synchronizationTriggers';

/** Composition root. It uses no React, because a background task runs with no component mounted. */
export function createRuntime(adapters) {
  const core = createCore(adapters);
  const sessionServices = createSessionServices(core);
  core.session.addServices(Object.values(sessionServices));
  subscribeToSynchronizationTriggers(core);
  return { ...core, ...sessionServices };
}

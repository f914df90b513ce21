import { waitFor } from '@testing-library/react-native';
import { buildUser } from './builders';
import { createTestRuntime, serveJobs, signInUser } from './createTestRuntime';
import { serveDocuments } from './documentBuilders';

export async function startSession({
  runtime = createTestRuntime(),
  user = buildUser(),
  documents = [],
  jobs = [],
} = {}) {
  serveDocuments(runtime.server, documents);
  serveJobs(runtime.server, jobs);
  await signInUser(runtime, user);
  await runtime.session.synchronizeServices();
  return runtime;
}

export async function isFileSaved({ mediaCache }, file) {
  return (await mediaCache.findLocalUri(file)) !== null;
}

export function waitForDownload(runtime, file) {
  return waitFor(async () => expect(await isFileSaved(runtime, file)).toBe(true));
}

export function waitForRemoval(runtime, file) {
  return waitFor(async () => expect(await isFileSaved(runtime, file)).toBe(false));
}

import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { startTestServer } from './startTestServer.js';

/**
 * Runs one server for the calling test file. Tests stay independent by creating their own organisations.
 * The returned object gains `url` and `dependencies` before the first test.
 */
export function useTestServer(settings) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(inject('templateUrl'), settings));
  });
  afterEach(() => server.dependencies.clock.setCurrentTime(new Date()));
  afterAll(() => server.stop());
  return server;
}

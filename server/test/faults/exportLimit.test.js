import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createExportLimit } from '../../src/services/exportLimit.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const { signal: OPEN_SIGNAL } = new AbortController();

function startEndlessExports(exportLimit, userId, exportCount) {
  const runExport = vi.fn(() => new Promise(() => {}));
  for (let index = 0; index < exportCount; index += 1) exportLimit.runExport(userId, OPEN_SIGNAL, runExport);
  return runExport;
}

test('runs two exports of a user at a time', async () => {
  const runExport = startEndlessExports(createExportLimit(), 'user', 5);

  await setImmediate();

  expect(runExport).toHaveBeenCalledTimes(2);
});

test('runs four exports of all users at a time', async () => {
  const exportLimit = createExportLimit();

  const callbacks = ['first', 'second', 'third'].map((userId) => startEndlessExports(exportLimit, userId, 2));
  await setImmediate();

  expect(callbacks.map(({ mock }) => mock.calls.length)).toEqual([2, 2, 0]);
});

test('refuses an export of a user who has 20 waiting', async () => {
  const exportLimit = createExportLimit();
  startEndlessExports(exportLimit, 'user', 22);

  await expect(exportLimit.runExport('user', OPEN_SIGNAL, vi.fn())).rejects.toMatchObject({
    code: 'overloaded',
  });
});

test('aborts a record when its client disconnects', async () => {
  const { admin, job } = await createJobFixture(server);
  const controller = new AbortController();
  const renderSpy = vi.spyOn(server.dependencies.pdfWorkers, 'renderPdf').mockImplementation(() => {
    controller.abort();
    return new Promise(() => {});
  });
  onTestFinished(() => renderSpy.mockRestore());

  const download = fetch(`${server.url}/jobs/${job.id}/delivery-record.pdf`, {
    headers: { Authorization: `Bearer ${admin.token}` },
    signal: controller.signal,
  });
  await expect(download).rejects.toThrow('aborted');

  await expect.poll(() => renderSpy.mock.lastCall[2].aborted).toBe(true);
});

test('terminates the worker thread of an aborted record', async () => {
  const rendering = server.dependencies.pdfWorkers.renderPdf(
    'renderDeliveryRecord',
    {},
    AbortSignal.timeout(1),
  );

  await expect(rendering).rejects.toMatchObject({ name: 'AbortError' });
});

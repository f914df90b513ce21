import { createFakeAdapters, createFakeDevice } from '../../../test/fakeAdapters';
import { log } from '../../utils/logging';
import { createDiagnosticLog } from '../diagnosticLog';

function openLog(device = createFakeDevice()) {
  return createDiagnosticLog(createFakeAdapters(device));
}

async function listTexts(diagnosticLog) {
  await diagnosticLog.waitUntilWritten();
  return diagnosticLog.store.getState().entries.map(({ text }) => text);
}

test.each([
  ['Bearer 3q2-7wEAAAB_x9kLmNoPqRsTuVwXyZaBcDeFgHiJkLm was refused', 'Bearer … was refused'],
  ['No user has +27825550142 or 082 555 0142', 'No user has … or …'],
  ['Cannot open tel:0825550142', 'Cannot open tel:…'],
  ['No route from -25.87,29.23', 'No route from …,…'],
  ['Cannot render "Use "Gate 3" today"', 'Cannot render …'],
  ["Cannot create property 'id' on string 'I'm late'", "Cannot create property 'id' on string …"],
  ['Unhandled payload {"text":"Use Gate 3"}', 'Unhandled payload …'],
  ['GET /users?query=Sipho failed', 'GET /users… failed'],
  [
    'POST /jobs/0632d601-dad5-4455-b6b6-3580238899d9/status failed: overloaded (503)',
    'POST /jobs/…/status failed: overloaded (503)',
  ],
  [
    'at StepConfirmationSheet (index.android.bundle:1:2345678)',
    'at StepConfirmationSheet (index.android.bundle:1:2345678)',
  ],
])('stores %j as %j', async (text, expectedText) => {
  const diagnosticLog = openLog();

  log.error(text);

  expect(await listTexts(diagnosticLog)).toEqual([expectedText]);
});

test('keeps the entries of an earlier process', async () => {
  const device = createFakeDevice();
  const earlierLog = openLog(device);
  log.info('First');
  await earlierLog.waitUntilWritten();

  const diagnosticLog = openLog(device);
  log.info('Second');

  expect(await listTexts(diagnosticLog)).toEqual(['First', 'Second']);
});

test('keeps an error with the last 200 of 500 later events', async () => {
  const diagnosticLog = openLog();
  const eventTexts = Array.from({ length: 500 }, (_, index) => `Event ${index}`);

  log.error('Crash');
  for (const text of eventTexts) log.info(text);

  expect(await listTexts(diagnosticLog)).toEqual(['Crash', ...eventTexts.slice(-200)]);
});

test('starts a new entry for a repeat only after a gap', async () => {
  jest.useFakeTimers();
  const diagnosticLog = openLog();

  for (const gapMinutes of [0, 1, 1, 30]) {
    jest.advanceTimersByTime(gapMinutes * 60_000);
    log.info('Location task started');
  }

  await diagnosticLog.waitUntilWritten();
  expect(diagnosticLog.store.getState().entries).toMatchObject([{ count: 3 }, { count: 1 }]);
});

test('logs a permission only when it changes', async () => {
  const diagnosticLog = openLog();

  for (const access of ['granted', 'granted', 'blocked']) diagnosticLog.recordPermission('location', access);

  expect(await listTexts(diagnosticLog)).toEqual([
    'Permission location changed from unknown to granted',
    'Permission location changed from granted to blocked',
  ]);
});

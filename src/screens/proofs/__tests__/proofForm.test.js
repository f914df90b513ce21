import { act, screen, waitFor } from '@testing-library/react-native';
import { buildJob, PHOTO_FILE } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { listQueueItems } from '../../../../test/queueFixtures';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';
import { AppError } from '../../../utils/errors';

const job = buildJob({ status: 'at_loading' });

function renderForm(params) {
  return renderApp({ jobs: [job], route: { name: 'AddProof', params: { jobId: job.id, ...params } } });
}

async function saveBill(weightText) {
  await fillField('Net weight', weightText);
  await pressButton('Save bill');
}

function expectQueuedWeight(runtime, weightT) {
  return waitFor(() => expect(listQueueItems(runtime)).toMatchObject([{ payload: { weightT } }]));
}

test('queues a weight typed with a decimal comma', async () => {
  const runtime = await renderForm({ capturedFile: PHOTO_FILE });

  await saveBill('34,56');

  await expectQueuedWeight(runtime, 34.56);
});

test('saves a weight in kilograms as tonnes', async () => {
  const runtime = await renderForm({ capturedFile: PHOTO_FILE });
  await fillField('Net weight', '34180');

  await screen.findByText('34.18 t');
  await pressButton('Save bill');

  await expectQueuedWeight(runtime, 34.18);
});

test.each([
  ['', 'Enter the net weight from the bill.'],
  ['heavy', 'Enter a number, such as 34.18.'],
  ['201', 'Enter more than 0 and up to 200 t.'],
  ['341800', 'Enter more than 0 and up to 200 t.'],
])('refuses the weight "%s"', async (weightText, expectedText) => {
  await renderForm({ capturedFile: PHOTO_FILE });

  await saveBill(weightText);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('requires a file', async () => {
  await renderForm();

  await saveBill('34');

  expect(await screen.findByText('Add a photo or a PDF first.')).toBeOnTheScreen();
});

test.each([
  [0, /That file is empty/],
  [15 * 1024 * 1024 + 1, /larger than 15 MB/],
])('refuses a file of %d bytes', async (sizeBytes, expectedText) => {
  const { mediaPicker } = await renderForm();
  mediaPicker.pickFile.mockResolvedValue({ ...PHOTO_FILE, sizeBytes });

  await pressButton('Choose file');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('leads to the settings when the camera is denied', async () => {
  const { mediaPicker, linkOpener } = await renderForm();
  mediaPicker.pickFile.mockRejectedValue(new AppError('camera_denied', 'Camera permission is not granted'));
  await pressButton('Take photo');

  await pressButton(/Open settings/);

  expect(linkOpener.openSettings).toHaveBeenCalled();
});

test('says that nothing was saved when storage is full', async () => {
  const { fileStore } = await renderForm({ capturedFile: PHOTO_FILE });
  jest.spyOn(fileStore, 'saveFile').mockRejectedValue(new Error('ENOSPC'));

  await saveBill('34');

  expect(await screen.findByText(/Not saved: this phone is out of space/)).toBeOnTheScreen();
});

test('enlarges the photo on a tap', async () => {
  await renderForm({ capturedFile: PHOTO_FILE });

  await pressButton('Enlarge photo');

  expect(await screen.findByRole('heading', { name: 'Attached photo' })).toBeOnTheScreen();
});

test('asks before discarding a photo', async () => {
  await renderForm({ capturedFile: PHOTO_FILE });

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('restores the draft with its photo after Android killed the app behind the camera', async () => {
  const { device, mediaPicker } = await renderForm();
  mediaPicker.pickFile.mockReturnValue(new Promise(() => {}));
  await fillField('Net weight', '33,9');
  await pressButton('Take photo');
  screen.unmount();
  const runtime = createTestRuntime({ device });
  runtime.mediaPicker.recoverPhoto.mockResolvedValue(PHOTO_FILE);

  await renderApp({ runtime, user: null, jobs: [job] });
  await pressButton('Save bill');

  await expectQueuedWeight(runtime, 33.9);
});

test('restores a form with its photo after a kill before Save', async () => {
  const { device } = await renderForm({ capturedFile: PHOTO_FILE });
  await fillField('Net weight', '33,9');
  screen.unmount();

  const runtime = await renderApp({ runtime: createTestRuntime({ device }), user: null, jobs: [job] });
  await pressButton('Save bill');

  await expectQueuedWeight(runtime, 33.9);
});

test('does not restore a saved form', async () => {
  const { captureRecovery } = await renderForm({ capturedFile: PHOTO_FILE });

  await saveBill('34');
  await screen.findByText('Proof saved');

  expect(await captureRecovery.recoverRoute()).toBeNull();
});

test('does not restore a discarded form', async () => {
  const { captureRecovery } = await renderForm({ capturedFile: PHOTO_FILE });
  await pressButton('Close');

  await pressButton('Discard');

  expect(await captureRecovery.recoverRoute()).toBeNull();
});

test('reopens the form after a session that expired with it open', async () => {
  const runtime = await renderForm({ capturedFile: PHOTO_FILE });
  const { user, token } = runtime.sessionStore.getState();
  await fillField('Net weight', '33,9');
  await act(async () => runtime.session.expireToken(token));
  screen.unmount();

  await renderApp({ runtime, user });
  await pressButton('Save bill');

  await expectQueuedWeight(runtime, 33.9);
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildJob, PHOTO_FILE } from '../../../../test/builders';
import { listQueueItems } from '../../../../test/queueFixtures';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';

const UNSENT_TITLE = 'The office does not know yet';
const JOB = buildJob({ status: 'loaded' });

// A real retry timer of the queue could fire outside `act`.
beforeEach(() => jest.useFakeTimers());

// The server has no handler for reports, so they stay in the queue.
function renderIssueForm(params) {
  return renderApp({ jobs: [JOB], route: { name: 'ReportIssue', params: { jobId: JOB.id, ...params } } });
}

async function sendCriticalReport() {
  if (Platform.OS === 'ios') await pressButton(/^How serious/);
  const picker = await screen.findByTestId('severity-picker');
  await act(async () => fireEvent(picker, 'valueChange', 'critical'));
  await pressButton('Send report');
}

async function addPhotos({ mediaPicker }, photoCount) {
  for (let number = 1; number <= photoCount; number += 1) {
    mediaPicker.pickFile.mockResolvedValueOnce({ ...PHOTO_FILE, uri: `file:///cache/${number}.jpg` });
    await screen.findByRole('button', { name: 'Camera', disabled: false });
    await pressButton('Camera');
    await screen.findByLabelText(`Remove photo ${number}`);
  }
}

function listQueuedKinds(runtime) {
  return listQueueItems(runtime).map((item) => item.kind);
}

function failStorage(store, methodName) {
  return jest.spyOn(store, methodName).mockRejectedValue(new Error('ENOSPC'));
}

test('queues a critical breakdown as urgent, with the GPS position', async () => {
  const runtime = await renderIssueForm();

  await sendCriticalReport();

  const payload = { category: 'breakdown', severity: 'critical', lat: -25.87, lng: 29.23 };
  await waitFor(() => expect(listQueueItems(runtime)).toMatchObject([{ isUrgent: true, payload }]));
});

test('marks the job card while its issue is queued', async () => {
  await renderIssueForm();

  await pressButton('Send report');

  expect(await screen.findByRole('button', { name: 'Breakdown' })).toHaveTextContent(/J-004821/);
});

test('refuses more than 500 characters', async () => {
  await renderIssueForm();
  await fillField('Details (optional)', 'a'.repeat(501));

  await pressButton('Send report');

  expect(await screen.findByText('Use 500 characters or fewer.')).toBeOnTheScreen();
});

test('offers no camera after the third photo', async () => {
  const runtime = await renderIssueForm();

  await addPhotos(runtime, 3);

  expect(screen.queryByText('Camera')).toBeNull();
});

test('adds a recovered photo to those of the draft', async () => {
  const draft = { category: 'delay', severity: 'low', text: '', photos: [PHOTO_FILE] };

  await renderIssueForm({ draft, capturedFile: { ...PHOTO_FILE, uri: 'file:///cache/recovered.jpg' } });

  expect(await screen.findByLabelText('Remove photo 2')).toBeOnTheScreen();
});

describe('a critical issue that cannot be sent', () => {
  test('offers a call to the transporter', async () => {
    const { linkOpener } = await renderIssueForm();
    await sendCriticalReport();

    await pressButton('Call');

    expect(linkOpener.callPhone).toHaveBeenCalledWith(JOB.transporterPhone);
  });

  test('offers an SMS with the content of the report', async () => {
    const { linkOpener } = await renderIssueForm();
    await fillField('Details (optional)', 'Air line burst');
    await sendCriticalReport();

    await pressButton('Send SMS');

    expect(linkOpener.composeSms).toHaveBeenCalledWith(
      JOB.transporterPhone,
      'CRITICAL: Breakdown. Truck KX42RT MP, job J-004821.\nLocation: -25.87000, 29.23000\nAir line burst',
    );
  });
});

describe('with full storage', () => {
  test('queues the report when its photo does not fit', async () => {
    const runtime = await renderIssueForm();
    await addPhotos(runtime, 1);
    failStorage(runtime.fileStore, 'saveFile');

    await pressButton('Send report');

    await screen.findByText('No space for 1 photo');
    expect(listQueuedKinds(runtime)).toEqual(['issue']);
  });

  test('Retry queues only the photo that did not fit', async () => {
    const runtime = await renderIssueForm();
    await addPhotos(runtime, 2);
    jest.spyOn(runtime.fileStore, 'saveFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Send report');
    await screen.findByRole('button', { name: 'Retry', disabled: false });

    await pressButton('Retry');

    await screen.findByText('Report saved');
    expect(listQueuedKinds(runtime)).toEqual(['issue', 'issuePhoto', 'issuePhoto']);
  });

  test('queues a report once when it is sent again after a failed save', async () => {
    const runtime = await renderIssueForm();
    const setItemSpy = failStorage(runtime.keyValueStore, 'setItem');
    await sendCriticalReport();
    await screen.findByText(UNSENT_TITLE);
    setItemSpy.mockRestore();

    await pressButton('Send report');

    await screen.findByText('Reported from');
    expect(listQueuedKinds(runtime)).toEqual(['issue']);
  });
});

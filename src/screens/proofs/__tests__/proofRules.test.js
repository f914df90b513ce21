import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildJob, buildProof, PHOTO_FILE } from '../../../../test/builders';
import { enqueueProof, listQueueItems, reconnectRuntime } from '../../../../test/queueFixtures';
import { fillField, pressButton, renderApp, renderJobDetail } from '../../../../test/renderApp';
import { toDraftJob } from '../../../domain/jobs';
import { applyPendingWrites } from '../../../offline/queue/pendingWrites';
import { getDefaultProofValues } from '../capture/proofValues';

test.each([
  ['at_loading', [], 'weighbridge_bill'],
  ['at_loading', [buildProof()], 'seal_photo'],
  ['en_route_to_offload', [buildProof()], 'delivery_note'],
  ['at_offloading', [buildProof()], 'offloading_receipt'],
  ['at_loading', [buildProof({ isHandedIn: true })], 'weighbridge_bill'],
])("case %#: a driver's default type at status %s suits the step", (status, proofs, type) => {
  expect(getDefaultProofValues(buildJob({ status, proofs }), undefined, true)).toMatchObject({ type });
});

test.each([
  ['accepted', 30],
  ['pending', 34.1],
])('a queued bill after one that is %s gives a loaded weight of %d t', (review, loadedWeightT) => {
  const job = buildJob({ loadedWeightT: 30, proofs: [buildProof({ review, weightT: 30 })] });
  const item = {
    id: 'item-1',
    kind: 'proof',
    jobId: job.id,
    payload: { type: 'weighbridge_bill', weightT: 34.1 },
  };

  expect(applyPendingWrites(job, [item])).toMatchObject({ loadedWeightT });
});

test('Retake starts from the values of the rejected proof', async () => {
  const rejection = {
    review: 'rejected',
    rejectReason: 'Blurred.',
    isAwaitingReplacement: true,
    ticketNo: '0048213',
  };
  const job = buildJob({ status: 'loaded', proofs: [buildProof(rejection), buildProof()] });
  const runtime = await renderJobDetail(job);

  await pressButton(/Retake/);
  await pressButton('Take photo');
  await pressButton('Save bill');

  await waitFor(() =>
    expect(listQueueItems(runtime)).toMatchObject([
      { payload: { weightT: 34.18, ticketNo: '0048213', replacesProofId: job.proofs[0].id } },
    ]),
  );
});

describe('the proof form', () => {
  async function renderBillForm(weightText) {
    const job = buildJob({ status: 'at_loading' });
    const params = { jobId: job.id, draft: { type: 'weighbridge_bill', file: PHOTO_FILE } };
    const runtime = await renderApp({ jobs: [job], route: { name: 'AddProof', params } });
    await fillField('Net weight', weightText);
    return { runtime, job };
  }

  test('saves a weight over 25% from the plan after one confirmation', async () => {
    const { runtime } = await renderBillForm('52640');
    await pressButton('Save bill');
    await screen.findByText('Is 52.64 t right?');

    await pressButton('Yes, save it');

    await waitFor(() => expect(listQueueItems(runtime)).toMatchObject([{ payload: { weightT: 52.64 } }]));
  });

  test('keeps its input when the job is reassigned', async () => {
    const { runtime, job } = await renderBillForm('34.18');
    runtime.server.setError(`GET /jobs/${job.id}`, 404, 'not_found');

    await act(async () => runtime.socket.receiveEvent('job:updated', { jobId: job.id }));

    await screen.findByText(/This job went to another driver/);
    expect(screen.getByLabelText('Net weight')).toHaveDisplayValue('34.18');
  });

  test('reopens a draft whose job has left the phone', async () => {
    const draftJob = toDraftJob(buildJob({ status: 'at_loading' }));
    const params = { jobId: draftJob.id, draftJob, draft: { file: PHOTO_FILE, weight: '34.18' } };

    await renderApp({ jobs: [], route: { name: 'AddProof', params } });

    expect(await screen.findByLabelText('Net weight')).toHaveDisplayValue('34.18');
  });
});

test('an unsent proof can be removed', async () => {
  const job = buildJob({ status: 'at_loading' });
  const runtime = await renderJobDetail(job);
  await act(() => enqueueProof(runtime, job, 'seal_photo'));

  await pressButton(/Seal photo/);
  await pressButton('Remove');
  await pressButton('Discard for good');

  await waitFor(() => expect(listQueueItems(runtime)).toEqual([]));
});

describe('the correction of an unsent proof', () => {
  async function renderCorrectionForm() {
    const job = buildJob({ status: 'at_loading' });
    const runtime = await renderJobDetail(job);
    await act(() => enqueueProof(runtime, job, 'weighbridge_bill', { weightT: 31.48 }));
    await pressButton(/Weighbridge bill/);
    fireEvent.press(await screen.findByRole('button', { name: 'Correct', disabled: false }));
    await fillField('Net weight', '34.18');
    return { runtime, job };
  }

  test('keeps its file when the first proof is sent in the meantime', async () => {
    const { runtime, job } = await renderCorrectionForm();
    const { captureRecovery, device } = runtime;

    await act(() => reconnectRuntime(runtime, [job]));

    const { params } = await captureRecovery.recoverRoute();
    expect(listQueueItems(runtime)).toEqual([]);
    expect(device.files.has(params.draft.file.uri.replace(device.documentDirectory, ''))).toBe(true);
  });

  test('leaves only the file of the new queue item on the phone', async () => {
    const { runtime } = await renderCorrectionForm();

    await pressButton('Save bill');

    await screen.findByText('Proof saved');
    expect([...runtime.device.files.keys()].filter((path) => path.endsWith('.jpg'))).toEqual([
      listQueueItems(runtime)[0].file.relativePath,
    ]);
  });
});

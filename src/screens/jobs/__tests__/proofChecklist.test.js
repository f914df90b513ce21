import { screen } from '@testing-library/react-native';
import { buildJob, buildProof } from '../../../../test/builders';
import { pressButton, renderJobDetail } from '../../../../test/renderApp';

function buildRejectedProof(fields) {
  return buildProof({
    review: 'rejected',
    rejectReason: 'Not readable.',
    isAwaitingReplacement: true,
    ...fields,
  });
}

test("leads from a rejection's reason to a new proof of that type", async () => {
  await renderJobDetail(buildJob({ status: 'loaded', proofs: [buildRejectedProof({ type: 'seal_photo' })] }));

  await pressButton('Not readable. Retake');

  expect(await screen.findByRole('button', { name: 'Save photo' })).toBeOnTheScreen();
});

test('shows one row for a rejected bill', async () => {
  await renderJobDetail(buildJob({ status: 'at_loading', proofs: [buildRejectedProof()] }));

  expect(await screen.findAllByText('Weighbridge bill')).toHaveLength(1);
});

test('offers Retake only for the last of two rejected bills', async () => {
  const proofs = [
    buildRejectedProof({ isAwaitingReplacement: false }),
    buildRejectedProof({ rejectReason: 'Cut off.' }),
  ];

  await renderJobDetail(buildJob({ status: 'at_loading', proofs }));

  expect(await screen.findByRole('button', { name: /Retake/ })).toHaveTextContent(/Cut off/);
});

test('says that a cancelled job has no proof', async () => {
  await renderJobDetail(buildJob({ status: 'cancelled' }));

  expect(await screen.findByText('No proof was added')).toBeOnTheScreen();
});

test("does not ask for a new bill when the phone lacks a loaded job's proofs", async () => {
  await renderJobDetail(buildJob({ status: 'loaded', proofs: [] }));
  await screen.findByText('Offloading receipt');

  expect(screen.queryByText('The office needs a new one')).toBeNull();
});

test('opens a PDF proof in the PDF viewer', async () => {
  const job = buildJob({ status: 'loaded' });
  job.proofs = [buildProof({ jobId: job.id, mime: 'application/pdf', objectKey: 'bill' })];
  await renderJobDetail(job);

  await pressButton(/34.18 t/);

  expect(await screen.findByTestId('pdf-view')).toHaveProp('uri', 'file:///documents/media/bill.pdf');
});

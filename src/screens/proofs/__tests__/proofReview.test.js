import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildJob, buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';
import {
  buildIssue,
  buildProofDetail,
  serveIssues,
  serveProofReviews,
} from '../../../../test/reviewFixtures';
import { AppError } from '../../../utils/errors';

const JOB = buildJob({ status: 'loaded', loadedWeightT: 34 });
const REVIEW_ROUTE = { name: 'Tabs', params: { screen: 'Review' } };

function buildProofs(firstProofFields) {
  return [
    buildProofDetail(JOB, { weightT: 34.1, ...firstProofFields }),
    buildProofDetail(JOB, { weightT: 34.2 }),
  ];
}

function renderReview(proofs, { runtime = createTestRuntime(), role = 'admin', route = REVIEW_ROUTE } = {}) {
  serveProofReviews(runtime.server, proofs);
  serveIssues(runtime.server, [buildIssue(JOB, { severity: 'low' })]);
  return renderApp({ runtime, user: buildUser({ role }), jobs: [{ ...JOB, proofs }], route });
}

function findEnabledAcceptButton() {
  return screen.findByRole('button', { name: 'Accept', disabled: false });
}

async function acceptProof() {
  const button = await findEnabledAcceptButton();
  // `press` returns the handler's promise, which would make `act` wait for the server's response.
  await act(async () => {
    fireEvent.press(button);
  });
}

describe('the review queue', () => {
  test('shows the total count of both segments on its tab', async () => {
    await renderReview(buildProofs());

    expect(await screen.findByLabelText('Review, 3 new')).toBeOnTheScreen();
  });

  test('prefetches the next file', async () => {
    const proofs = buildProofs();

    const { device } = await renderReview(proofs);

    await waitFor(() => expect([...device.files.keys()]).toContain(`media/${proofs[1].objectKey}.jpg`));
  });

  test('shows the next proof before the server has responded', async () => {
    const proofs = buildProofs();
    const { server } = await renderReview(proofs);
    let sendResponse;
    const response = new Promise((resolve) => {
      sendResponse = resolve;
    });
    server.setHandler(`POST /proofs/${proofs[0].id}/review`, () => response);

    await acceptProof();

    expect(screen.getByText('34.2 t')).toBeOnTheScreen();
    await act(async () => sendResponse(null));
  });

  test('shows a saving state after the last proof until the server responds', async () => {
    const [proof] = buildProofs();
    const { server, toastStore } = await renderReview([proof]);
    server.setHandler(`POST /proofs/${proof.id}/review`, () => new Promise(() => {}));

    await acceptProof();

    expect(screen.getByText('Saving 1 review')).toBeOnTheScreen();
    expect(toastStore.getState().toast).toBeNull();
  });

  test('ignores the second tap of a double tap', async () => {
    await renderReview(buildProofs());
    const button = await findEnabledAcceptButton();

    fireEvent.press(button);
    fireEvent.press(screen.getByLabelText('Accept'));

    await screen.findByLabelText('Review, 2 new');
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test('disables Accept while the file cannot be shown', async () => {
    const runtime = createTestRuntime();
    runtime.fileStore.downloadFile.mockRejectedValue(new AppError('download_failed', 'Test error'));

    await renderReview(buildProofs(), { runtime });

    await screen.findByText(/^This file is not on your phone/);
    expect(screen.getByLabelText('Accept')).toBeDisabled();
  });

  test('shows a proof again when its request fails', async () => {
    const proofs = buildProofs();
    const { server } = await renderReview(proofs);
    server.setError(`POST /proofs/${proofs[0].id}/review`, 503, 'database_unavailable');

    await acceptProof();

    expect(await screen.findByText(/^Your review was not saved/)).toBeOnTheScreen();
    expect(screen.getByText('34.1 t')).toBeOnTheScreen();
  });

  test('keeps a typed reason when its request fails', async () => {
    const proofs = buildProofs();
    const { server } = await renderReview(proofs);
    server.setError(`POST /proofs/${proofs[0].id}/review`, 503, 'database_unavailable');
    await pressButton('Reject');
    await fillField('Another reason', 'The stamp is missing');
    await pressButton('Reject proof');
    await screen.findByText(/^Your review was not saved/);

    await pressButton('Reject');

    expect(screen.getByDisplayValue('The stamp is missing')).toBeOnTheScreen();
  });

  test('requires a reason for a rejection', async () => {
    await renderReview(buildProofs());
    await pressButton('Reject');

    await pressButton('Reject proof');

    expect(await screen.findByText('Choose a reason above, or type one.')).toBeOnTheScreen();
  });

  test('names the admin who reviewed the proof first', async () => {
    const proofs = buildProofs();
    await renderReview(proofs);
    await findEnabledAcceptButton();
    Object.assign(proofs[0], { review: 'rejected', reviewedByName: 'Priya Naidoo' });

    await acceptProof();

    expect(await screen.findByText(/^Already reviewed: rejected by Priya Naidoo/)).toBeOnTheScreen();
  });

  test('keeps the proof on screen when an older one arrives', async () => {
    const proofs = buildProofs();
    const { socket } = await renderReview(proofs);
    await screen.findByText('1 of 2');

    proofs.unshift(buildProofDetail(JOB, { weightT: 30 }));
    await act(async () => socket.receiveEvent('job:updated', { jobId: JOB.id }));

    await screen.findByText('1 of 3');
    expect(screen.getByText('34.1 t')).toBeOnTheScreen();
  });

  test('returns to a skipped proof after the others', async () => {
    const proofs = buildProofs();
    await renderReview(proofs);
    await pressButton('Skip');

    await acceptProof();

    await waitFor(() => expect(proofs.map(({ review }) => review)).toEqual(['pending', 'accepted']));
    expect(screen.getByText('34.1 t')).toBeOnTheScreen();
  });

  test('adds a missing weight without deciding the review', async () => {
    const proofs = buildProofs({ type: 'offloading_receipt', weightT: null });
    await renderReview(proofs);
    await pressButton('Add the weight');
    await fillField('Net weight', '33,9');

    await pressButton('Save weight');

    await screen.findByText('Weight saved');
    expect(proofs[0]).toMatchObject({ weightT: 33.9, review: 'pending' });
  });

  test.each([
    ['The same file was used on J-000007.', { hasDuplicateFile: true, duplicateJobRef: 'J-000007' }],
    ['Captured 20 km from Terminal.', { isFarFromSite: true, siteDistanceM: 20_015, siteName: 'Terminal' }],
    ['Delivered 0.58 t less than the 34 t loaded.', { hasWeightShortfall: true, weightT: 33.42 }],
  ])('warns "%s"', async (expectedText, proofFields) => {
    await renderReview(buildProofs(proofFields));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("says that a previous transporter's proof does not count when accepted", async () => {
    await renderReview(buildProofs({ isHandedIn: true, isFromPreviousTransporter: true }));

    expect(await screen.findByText(/It does not count, even if accepted/)).toBeOnTheScreen();
  });

  test.each([
    ['Anele Dube sees the reason and is asked for a new one.', { jobDriverName: 'Anele Dube' }],
    [
      'The reason stays in the record. No driver is asked for a new one.',
      { isFromPreviousTransporter: true },
    ],
  ])('says "%s" before a handed-in proof is rejected', async (expectedText, proofFields) => {
    await renderReview(buildProofs({ isHandedIn: true, ...proofFields }));
    await findEnabledAcceptButton();

    await pressButton('Reject');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('says so when no proof is pending', async () => {
    await renderReview([]);

    expect(await screen.findByText('All proof is reviewed')).toBeOnTheScreen();
  });
});

describe('the proof screen', () => {
  function renderProof(proof, role) {
    return renderReview([proof], {
      role,
      route: { name: 'Proof', params: { jobId: JOB.id, proofId: proof.id } },
    });
  }

  test('restores an earlier rejection on Undo', async () => {
    const proof = buildProofDetail(JOB, { review: 'rejected', rejectReason: 'Blurred' });
    await renderProof(proof, 'admin');
    await acceptProof();
    await screen.findByText(/^Accepted by/);

    await pressButton('Undo');

    await screen.findByText(/^Rejected by/);
    expect(proof).toMatchObject({ review: 'rejected', rejectReason: 'Blurred' });
  });

  test('shows a transporter the warnings without the review buttons', async () => {
    await renderProof(buildProofDetail(JOB, { hasDuplicateFile: true }), 'transporter');

    expect(await screen.findByText('The same file was used on another job.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Accept')).toBeNull();
  });
});

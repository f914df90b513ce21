import { act, screen, waitFor } from '@testing-library/react-native';
import { buildJob, buildProof } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { buildPage } from '../../../../test/fakeServer';
import { renderApp } from '../../../../test/renderApp';
import { navigationRef } from '../../../navigation/navigationRef';

const JOB = buildJob({ status: 'delivered', updatedAt: '2027-01-08T07:00:00.000Z' });
const DETAIL_ROUTE = `GET /jobs/${JOB.id}`;

/** Lets the app synchronise with a server that has `job`, and then opens the job with its detail unreachable. */
async function openJobOffline(job) {
  const { events, proofs, issues, ...listRow } = job;
  const runtime = createTestRuntime();
  runtime.server.setHandler('GET /jobs', ({ params }) => ({
    data: buildPage(params.segment === 'completed' ? [listRow] : []),
  }));
  runtime.server.setData(DETAIL_ROUTE, job);
  await renderApp({ runtime });
  await act(() => runtime.session.synchronizeServices());

  runtime.server.setHandler(DETAIL_ROUTE, () => null);
  await act(async () => navigationRef.navigate('JobDetail', { jobId: job.id }));
}

test('says that the history of a job that was never opened is not on the phone', async () => {
  await openJobOffline(JOB);

  await waitFor(() => expect(screen.getAllByText('Not saved on this phone')).toHaveLength(2));
});

test('offers Retake for a proof that was rejected after the delivery', async () => {
  const proof = buildProof({ review: 'rejected', rejectReason: 'Blurred.', isAwaitingReplacement: true });

  await openJobOffline({ ...JOB, hasRejectedProof: true, proofs: [proof] });

  expect(await screen.findByRole('button', { name: 'Blurred. Retake' })).toBeOnTheScreen();
});

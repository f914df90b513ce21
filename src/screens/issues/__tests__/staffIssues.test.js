import { act, screen, waitFor } from '@testing-library/react-native';
import { buildJob, buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';
import { buildIssue, serveIssues } from '../../../../test/reviewFixtures';
import { navigationRef } from '../../../navigation/navigationRef';

const BANNER_TEXT = 'Critical: Breakdown · KX42RT MP';
const JOB = buildJob({ status: 'loaded' });

function renderForTransporter(issues, route) {
  const runtime = createTestRuntime();
  serveIssues(runtime.server, issues);
  return renderApp({ runtime, user: buildUser({ role: 'transporter' }), jobs: [{ ...JOB, issues }], route });
}

function renderIssue(issue) {
  return renderForTransporter([issue], { name: 'Issue', params: { jobId: JOB.id, issueId: issue.id } });
}

test('removes the banner when someone else acknowledges the critical issue', async () => {
  const issue = buildIssue(JOB);
  const { socket } = await renderForTransporter([issue]);
  await screen.findByText(BANNER_TEXT);

  issue.status = 'acknowledged';
  await act(async () => socket.receiveEvent('job:updated', { jobId: JOB.id }));

  await waitFor(() => expect(screen.queryAllByText(BANNER_TEXT).length).toBe(0));
});

test('the banner for several critical issues opens their list', async () => {
  await renderForTransporter([buildIssue(JOB), buildIssue(JOB, { category: 'accident' })]);

  await pressButton('2 critical problems need an answer');

  expect(await screen.findByText('Accident')).toBeOnTheScreen();
});

test("opens the issue's location in the maps app", async () => {
  const { linkOpener } = await renderIssue(buildIssue(JOB));

  await pressButton('Open in maps');

  expect(linkOpener.openMaps).toHaveBeenCalledWith({ name: 'KX42RT MP', lat: -26.2, lng: 29.6 });
});

test('says so when an issue has no location', async () => {
  await renderIssue(buildIssue(JOB, { lat: null, lng: null }));

  expect(await screen.findByText(/^The phone had no location/)).toBeOnTheScreen();
});

test('keeps the resolution note when the request fails', async () => {
  await renderIssue(buildIssue(JOB));
  await pressButton('Resolve');
  await fillField('What was done (optional)', 'Towed to Ermelo');

  await pressButton('Mark as resolved');

  await screen.findByText(/^Cannot reach Haulnote/);
  expect(screen.getByDisplayValue('Towed to Ermelo')).toBeOnTheScreen();
});

test.each([
  ["the job's transporter", JOB.transporterId, 1],
  ['a former transporter', 'transporter-2', 0],
])(
  'offers the chat for a superseded note only to its own transporter: %s',
  async (title, transporterId, expectedCount) => {
    const issue = buildIssue(JOB, { transporterId });
    const { server, socket } = await renderIssue(issue);
    await pressButton('Resolve');
    await fillField('What was done (optional)', 'Towed to Ermelo');

    const resolvedIssue = {
      ...issue,
      status: 'resolved',
      resolvedByName: 'Priya Naidoo',
      resolvedAt: JOB.createdAt,
    };
    server.setData(`GET /jobs/${JOB.id}`, { ...JOB, issues: [resolvedIssue] });
    await act(async () => socket.receiveEvent('job:updated', { jobId: JOB.id }));

    await screen.findByText('Already resolved by Priya Naidoo');
    expect(screen.queryAllByText('Send it in chat')).toHaveLength(expectedCount);
  },
);

test('loads an issue that is newer than the cached job', async () => {
  const { server } = await renderForTransporter([], { name: 'JobDetail', params: { jobId: JOB.id } });
  await screen.findByText('Delivery record');
  const issue = buildIssue(JOB, { text: 'Air line burst' });
  server.setData(`GET /jobs/${JOB.id}`, { ...JOB, issues: [issue] });

  await act(async () => navigationRef.navigate('Issue', { jobId: JOB.id, issueId: issue.id }));

  expect(await screen.findByText('Air line burst')).toBeOnTheScreen();
});

test('says so when the job has no such issue', async () => {
  await renderForTransporter([], { name: 'Issue', params: { jobId: JOB.id, issueId: 'unknown' } });

  expect(await screen.findByText('Problem not found')).toBeOnTheScreen();
});

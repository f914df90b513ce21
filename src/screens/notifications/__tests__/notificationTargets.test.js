import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildJob, buildNotification, buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { buildDocument } from '../../../../test/documentBuilders';
import { buildPage } from '../../../../test/fakeServer';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { buildIssue } from '../../../../test/reviewFixtures';
import { navigationRef } from '../../../navigation/navigationRef';

const DRIVER = buildUser({ id: 'driver-1', licenceNo: 'DL-40218' });
const USERS = { driver: DRIVER, transporter: buildUser({ role: 'transporter' }) };
const JOB = buildJob({ id: 'job-1' });
const ISSUE = buildIssue(JOB, { id: 'issue-1', text: 'Air line burst' });
const DOCUMENT = buildDocument({ id: 'document-1', title: 'Border permit' });

async function renderWithNotification({ role, type, id, jobId }) {
  const runtime = createTestRuntime();
  const notification = buildNotification({ userId: USERS[role].id, jobId, target: { type, id } });
  runtime.server.setData('GET /notifications', buildPage([notification], { unreadCount: 1 }));
  runtime.server.setData(`GET /documents/${DOCUMENT.id}`, DOCUMENT);
  runtime.server.setData(`GET /users/${DRIVER.id}`, DRIVER);
  for (const resource of ['jobs', 'documents', 'users']) {
    runtime.server.setError(`GET /${resource}/deleted`, 404, 'not_found');
  }
  await renderApp({ runtime, user: USERS[role], jobs: [{ ...JOB, issues: [ISSUE] }] });
  return { pushGateway: runtime.pushGateway, notification };
}

async function pressListRow({ notification }) {
  const tab = await screen.findByRole('tab', { name: /^Alerts/ });
  await act(async () => fireEvent.press(tab));
  await pressButton(new RegExp(notification.title));
}

async function pressSystemNotification({ pushGateway, notification }) {
  await act(async () => pushGateway.pressNotification(notification));
}

describe.each([
  ['a list row', pressListRow],
  ['a system notification', pressSystemNotification],
])('a tap on %s', (description, pressNotification) => {
  test.each([
    { role: 'transporter', type: 'issue', id: ISSUE.id, expectedText: ISSUE.text },
    { role: 'driver', type: 'document', id: DOCUMENT.id, expectedText: DOCUMENT.title },
    { role: 'driver', type: 'licence', id: DRIVER.id, expectedText: DRIVER.licenceNo },
    { role: 'transporter', type: 'licence', id: DRIVER.id, expectedText: DRIVER.licenceNo },
    {
      role: 'driver',
      type: 'job',
      id: 'deleted',
      jobId: 'deleted',
      expectedText: 'This job is no longer yours',
    },
    {
      role: 'driver',
      type: 'chat',
      id: 'deleted',
      jobId: 'deleted',
      expectedText: 'This job is no longer yours',
    },
    { role: 'transporter', type: 'issue', id: 'deleted', expectedText: 'Problem not found' },
    { role: 'driver', type: 'document', id: 'deleted', expectedText: 'Document not found' },
    { role: 'transporter', type: 'licence', id: 'deleted', expectedText: 'This person is no longer listed' },
  ])('for $type "$id" shows the $role "$expectedText"', async ({ expectedText, ...target }) => {
    const fixture = await renderWithNotification(target);

    await pressNotification(fixture);

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  });
});

describe('system notification', () => {
  test('opens its target on a cold start', async () => {
    const runtime = createTestRuntime();
    runtime.pushGateway.pressNotification(buildNotification({ kind: 'message' }));

    await renderApp({ runtime, user: DRIVER, jobs: [JOB] });

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  test('does not push its target again when it is already open', async () => {
    const route = { name: 'JobDetail', params: { jobId: JOB.id } };
    const { pushGateway } = await renderApp({ user: DRIVER, jobs: [JOB], route });

    await act(async () => pushGateway.pressNotification(buildNotification()));

    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'JobDetail']);
  });

  test('is ignored when it belongs to another user', async () => {
    const { pushGateway } = await renderApp({ user: DRIVER, jobs: [JOB] });

    await act(async () => pushGateway.pressNotification(buildNotification({ userId: 'previous-user' })));

    expect(navigationRef.getCurrentRoute().name).toBe('Jobs');
  });
});

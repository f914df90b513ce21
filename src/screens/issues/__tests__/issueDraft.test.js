import { screen } from '@testing-library/react-native';
import { buildJob, buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';

const JOB = buildJob({ status: 'loaded' });
const DRIVER = buildUser();

async function fillIssueForm() {
  const runtime = await renderApp({
    user: DRIVER,
    jobs: [JOB],
    route: { name: 'ReportIssue', params: { jobId: JOB.id } },
  });
  await fillField('Details (optional)', 'Air line burst');
  return runtime;
}

test('reopens a half-filled form after a restart', async () => {
  const { device } = await fillIssueForm();
  screen.unmount();

  await renderApp({ runtime: createTestRuntime({ device }), user: null, jobs: [JOB] });

  expect(await screen.findByDisplayValue('Air line burst')).toBeOnTheScreen();
});

test('keeps no draft of a report that was saved', async () => {
  const { captureRecovery } = await fillIssueForm();

  await pressButton('Send report');

  await screen.findByText('Report saved');
  expect(await captureRecovery.recoverRoute()).toBeNull();
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { buildJob } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { acceptPositions, buildFix } from '../../../../test/trackingFixtures';

const PAUSED_TEXT = 'Location off — tracking paused';
const EXPLANATION_TITLE = 'Share your location on jobs';
const job = buildJob({ status: 'en_route_to_load' });

async function renderActiveJob(access = 'granted') {
  const runtime = createTestRuntime();
  runtime.locationProvider.access = access;
  await renderApp({ runtime, jobs: [job] });
  await waitFor(() => expect(runtime.tracker.trackingStore.getState().activeJobs).toHaveLength(1));
  return runtime;
}

function deliverFix({ tracker }, fields) {
  return act(() => tracker.handleFixes([buildFix(fields)]));
}

function listSteps({ server }) {
  return server.listRequests(`POST /jobs/${job.id}/status`).map((request) => request.body);
}

describe('access', () => {
  test('explains sharing before the system prompt', async () => {
    const { locationProvider } = await renderActiveJob('undetermined');

    expect(await screen.findByText(EXPLANATION_TITLE)).toBeOnTheScreen();
    expect(locationProvider.requestAccess).not.toHaveBeenCalled();
  });

  test('starts tracking once the driver allows it', async () => {
    const { locationProvider } = await renderActiveJob('undetermined');

    await pressButton('Continue');

    expect(await screen.findByText('Finding GPS')).toBeOnTheScreen();
    expect(locationProvider.isUpdating).toBe(true);
  });

  test('returns to the jobs with the banner after "Not now"', async () => {
    await renderActiveJob('undetermined');

    await pressButton('Not now');

    expect(await screen.findByText(PAUSED_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['blocked', 'Allow location for Haulnote'],
    ['servicesOff', 'Location is off on this phone'],
    ['denied', EXPLANATION_TITLE],
  ])('the banner leads to the remedy for access "%s"', async (access, expectedTitle) => {
    await renderActiveJob(access);

    await pressButton(/Turn on/);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('the indicator', () => {
  test('shows "Sharing" once the API has acknowledged a position', async () => {
    const runtime = await renderActiveJob();
    acceptPositions(runtime.server, job);

    await deliverFix(runtime);

    expect(await screen.findByText('Sharing')).toBeOnTheScreen();
  });

  test('shows "Recording" while positions do not reach the API', async () => {
    await deliverFix(await renderActiveJob());

    expect(await screen.findByText('Recording')).toBeOnTheScreen();
  });
});

describe('the arrival prompt', () => {
  test.each([
    [1, { distanceM: 490 }],
    [0, { distanceM: 510 }],
    [0, { distanceM: 100, accuracyM: 2000 }],
  ])('shows %i times for the fix %j', async (promptCount, fields) => {
    await deliverFix(await renderActiveJob(), fields);

    expect(screen.queryAllByText(/arrived\?/)).toHaveLength(promptCount);
  });

  test('saves the step only after the confirmation', async () => {
    const runtime = await renderActiveJob();
    await deliverFix(runtime);
    await pressButton(/I am here/);
    expect(listSteps(runtime)).toEqual([]);

    await pressButton('Confirm');

    await waitFor(() => expect(listSteps(runtime)[0]).toMatchObject({ to: 'at_loading' }));
  });
});

import { screen } from '@testing-library/react-native';
import { buildJob } from '../../../test/builders';
import { pressButton, renderJobDetail } from '../../../test/renderApp';

function renderThrowingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return renderJobDetail(buildJob({ status: 'delivered', events: null }));
}

test('replaces a screen that throws', async () => {
  await renderThrowingScreen();

  expect(await screen.findByText(/What you saved is still on this phone/)).toBeOnTheScreen();
});

test('returns to the Jobs tab on "Start again"', async () => {
  await renderThrowingScreen();

  await pressButton('Start again');

  expect(await screen.findByText('No new jobs')).toBeOnTheScreen();
});

test('logs the error of a screen that throws', async () => {
  const { diagnosticLog } = await renderThrowingScreen();

  await screen.findByText('Start again');
  await diagnosticLog.waitUntilWritten();

  expect(diagnosticLog.store.getState().entries).toContainEqual(
    expect.objectContaining({ text: expect.stringContaining('Screen crashed: TypeError') }),
  );
});

import { act, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../../App';
import { buildImageContent, closePicker, JPEG_HEADER, writeCacheFile } from '../../../test/native/fakeImages';
import { phone } from '../../../test/native/phoneState';
import {
  advanceTime,
  flushPromises,
  killProcess,
  openApp,
  startJobOnPhone,
} from '../../../test/native/simulatedPhone';
import { fillField, pressButton } from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

function advanceAppTime(durationMs) {
  return act(() => advanceTime(durationMs));
}

async function mountApp(route) {
  render(<App runtime={await openApp()} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) await act(async () => navigationRef.navigate(route.name, route.params));
}

async function openCamera(status = 'at_loading') {
  const fixture = await startJobOnPhone(status);
  await mountApp({
    name: 'AddProof',
    params: { jobId: fixture.job.id, draft: { type: 'weighbridge_bill' } },
  });
  await fillField('Net weight', '34.18');
  await pressButton('Take photo');
  return fixture;
}

/** A kill runs no effect cleanup, so what the unmounting writes is discarded. */
async function killApp() {
  const storedValues = new Map(phone.storedValues);
  screen.unmount();
  await flushPromises();
  killProcess();
  phone.storedValues = storedValues;
}

async function saveBill(server) {
  await pressButton('Save bill');
  await advanceAppTime(1000);
  return server.listRequests('POST /proofs').map(({ body }) => body);
}

beforeEach(() => {
  phone.coords.speed = 0;
});

test.each([
  ['a tracked job', 'at_loading'],
  ['a job that has ended', 'delivered'],
])('locates a proof of %s when the first fix takes 10 s', async (description, status) => {
  phone.firstFixDelayMs = 10_000;
  const { server } = await openCamera(status);
  await advanceAppTime(11_000);
  await act(async () => closePicker(buildImageContent()));
  await advanceAppTime(1000);

  expect(await saveBill(server)).toMatchObject([{ lat: '-26.5', lng: '29.9' }]);
});

test('names Google Play services after 5 minutes without a first fix', async () => {
  phone.firstFixDelayMs = Infinity;
  await startJobOnPhone('accepted');
  await advanceTime(5 * 60_000 + 1000);

  await mountApp({ name: 'LocationAccess' });

  expect(await screen.findByText(/needs Google Play services/)).toBeOnTheScreen();
});

describe('when the process dies while the camera is open', () => {
  async function restartAfterCamera(content) {
    const fixture = await openCamera();
    await killApp();
    closePicker(content);
    await mountApp();
    await advanceAppTime(1000);
    return fixture;
  }

  test('sends the photo with the typed weight', async () => {
    const { server } = await restartAfterCamera(buildImageContent());

    expect(await saveBill(server)).toMatchObject([{ type: 'weighbridge_bill', weightT: '34.18' }]);
  });

  test('does not use an earlier photo after a cancellation', async () => {
    writeCacheFile(buildImageContent(), 'ImagePicker');
    await advanceTime(60_000);

    const { server } = await restartAfterCamera(null);

    expect(await saveBill(server)).toEqual([]);
  });

  test('keeps the typed weight when the photo is incomplete', async () => {
    await restartAfterCamera(JPEG_HEADER);

    expect(await screen.findByDisplayValue('34.18')).toBeOnTheScreen();
  });
});

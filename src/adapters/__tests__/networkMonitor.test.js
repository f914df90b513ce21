import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

const networkMonitor = createNetworkMonitor('https://api.test');
const [configuration] = configure.mock.lastCall;

test("checks reachability on the app's own server", () => {
  expect(configuration).toMatchObject({
    reachabilityUrl: 'https://api.test/health',
    reachabilityMethod: 'GET',
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as online: %s', (state, expectedResult) => {
  const listener = jest.fn();
  addEventListener.mockImplementation((emitState) => emitState(state));

  networkMonitor.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedResult);
});

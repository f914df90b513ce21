import { buildUser } from '../../../test/builders';
import { createTestRuntime, signInUser } from '../../../test/createTestRuntime';
import { buildErrorResponse } from '../../../test/fakeServer';
import { restartRuntime } from '../../../test/queueFixtures';

const ROUTE = 'POST /auth/sign-out';

async function signOutOffline() {
  const runtime = createTestRuntime();
  await runtime.tokenRevoker.revokeToken('ended-token');
  return restartRuntime(runtime);
}

async function restoreConnection({ networkMonitor }) {
  networkMonitor.emitChange(true);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [1, { status: 204 }],
  [1, buildErrorResponse(401, 'unauthorized')],
  [2, buildErrorResponse(503, 'overloaded')],
])('sends the token %i times over two reconnects for the response %j', async (requestCount, response) => {
  const runtime = await signOutOffline();
  runtime.server.setHandler(ROUTE, () => response);

  await restoreConnection(runtime);
  await restoreConnection(runtime);

  expect(runtime.server.listRequests(ROUTE).map(({ token }) => token)).toEqual(
    Array(requestCount).fill('ended-token'),
  );
});

test("does not end the next user's session", async () => {
  const runtime = await signOutOffline();
  runtime.server.setError(ROUTE, 401, 'unauthorized');
  await signInUser(runtime, buildUser());

  await restoreConnection(runtime);

  expect(runtime.sessionStore.getState().status).toBe('signedIn');
});

test('revokes a token that is stored after one whose request gets 500', async () => {
  const runtime = await signOutOffline();
  await runtime.tokenRevoker.revokeToken('later-token');
  runtime.server.setHandler(ROUTE, ({ token }) =>
    token === 'ended-token' ? buildErrorResponse(500, 'internal_error') : { status: 204 },
  );

  await restoreConnection(runtime);

  expect(runtime.device.endedTokens).toEqual(['ended-token']);
});

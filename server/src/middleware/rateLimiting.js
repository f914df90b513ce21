import { createSignInFailureLimit, createUserLimit } from '../services/accounts/requestLimits.js';

const SIGN_IN_FAILURE_STATUSES = [400, 403];

/** Follows authentication. A request without a user is either a sign-in or a health check. */
export function limitRequestRate({ config }) {
  const userLimit = createUserLimit(config);
  const signInFailureLimit = createSignInFailureLimit(config);

  async function limitSignIn(address, response) {
    await signInFailureLimit.assertAddressAllowed(address);
    response.once('finish', () => {
      if (SIGN_IN_FAILURE_STATUSES.includes(response.statusCode)) signInFailureLimit.countFailure(address);
    });
  }

  return async (request, response, next) => {
    const isWrite = request.method !== 'GET';
    if (request.user) await userLimit.countRequest(request.user.id, { isWrite });
    else if (isWrite) await limitSignIn(request.ip, response);
    next();
  };
}

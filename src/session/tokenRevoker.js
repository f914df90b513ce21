import pLimit from 'p-limit';
import { logUnexpectedError } from '../utils/logging';
import { serializeRuns } from '../utils/promises';

// The secure store limits a value to about 2 KB. The server expires an unused token by itself.
const MAX_PENDING_TOKEN_COUNT = 20;

/** Revokes the tokens of ended sessions. A token stays in the secure store until the server has answered. */
export function createTokenRevoker({ api, tokenStore }) {
  const runExclusively = pLimit(1);

  function updatePendingTokens(getTokens) {
    return runExclusively(async () =>
      tokenStore.setEndedTokens(getTokens(await tokenStore.getEndedTokens())),
    );
  }

  async function sendRevocation(token) {
    await api.auth.revokeToken(token).catch((error) => {
      if (error.status !== 401) throw error;
    });
    await updatePendingTokens((tokens) => tokens.filter((pendingToken) => pendingToken !== token));
  }

  async function sendPendingRevocations() {
    const tokens = await tokenStore.getEndedTokens();
    await Promise.all(tokens.map((token) => sendRevocation(token).catch(logUnexpectedError)));
  }

  async function revokeToken(token) {
    await updatePendingTokens((tokens) => [...tokens, token].slice(-MAX_PENDING_TOKEN_COUNT)).catch(
      logUnexpectedError,
    );
    await sendRevocation(token).catch(logUnexpectedError);
  }

  return {
    revokeToken,
    sendRevocations: serializeRuns(() => sendPendingRevocations().catch(logUnexpectedError)),
  };
}

import { UnavailableError } from '../domain/errors.js';

// Kannel's sendsms does not respond while its bearerbox is down.
const DEFAULT_TIMEOUT_MS = 5000;
const HTTP_ACCEPTED = 202;
const UCS2_CODING = '2';

/** @param {string} gatewayUrl Kannel's `sendsms` URL, with its credentials in the query. */
export function createKannelSmsGateway(gatewayUrl, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  async function sendSms({ to, text }) {
    const url = new URL(gatewayUrl);
    url.searchParams.set('to', to);
    url.searchParams.set('text', text);
    url.searchParams.set('charset', 'UTF-8');
    // The default coding is the 7-bit GSM alphabet, which lacks the backtick and most letters outside ASCII.
    if (/[`\P{ASCII}]/u.test(text)) url.searchParams.set('coding', UCS2_CODING);

    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) }).catch((error) => {
      throw new UnavailableError('sms_unavailable', 'The SMS gateway did not respond', error);
    });
    await response.body?.cancel();
    if (response.status !== HTTP_ACCEPTED) {
      throw new UnavailableError(
        'sms_unavailable',
        `The SMS gateway responded with status ${response.status}`,
      );
    }
  }

  return { sendSms };
}

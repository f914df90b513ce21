import anyAscii from 'any-ascii';
import { SmsTimeoutError, UnavailableError } from '../domain/errors.js';

// Kannel's sendsms does not respond while its bearerbox is down.
const DEFAULT_TIMEOUT_MS = 5000;
const HTTP_ACCEPTED = 202;
const UCS2_CODING = '2';
// Outside the 7-bit GSM alphabet, which is Kannel's default coding.
const NON_GSM_PATTERN = /[^\n\r -~£¥èéùìòÇØøÅåÆæßÉ¡¿ÄÖÑÜäöñüà]/gu;
const NON_LATIN_PATTERN = /[^\p{Script=Latin}\p{Script=Common}\p{Script=Inherited}]/u;

/** An SMS holds 160 GSM characters, but only 70 in UCS-2. Returns null for text in another script. */
function convertToGsm(text) {
  if (NON_LATIN_PATTERN.test(text)) return null;
  // The backtick is the only printable ASCII character that the alphabet lacks.
  return text
    .normalize()
    .replace(NON_GSM_PATTERN, (character) => anyAscii(character))
    .replaceAll('`', "'");
}

/** @param {string} gatewayUrl Kannel's `sendsms` URL, with its credentials in the query. */
export function createKannelSmsGateway(
  gatewayUrl,
  { timeoutMs: defaultTimeoutMs = DEFAULT_TIMEOUT_MS } = {},
) {
  /** Rejects with `SmsTimeoutError` when the outcome is unknown. */
  async function sendSms({ to, text }, { timeoutMs = defaultTimeoutMs } = {}) {
    const gsmText = convertToGsm(text);
    const url = new URL(gatewayUrl);
    url.searchParams.set('to', to);
    url.searchParams.set('text', gsmText ?? text);
    url.searchParams.set('charset', 'UTF-8');
    if (gsmText === null) url.searchParams.set('coding', UCS2_CODING);

    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) }).catch((error) => {
      if (error.name === 'TimeoutError') throw new SmsTimeoutError(error);
      throw new UnavailableError('sms_unavailable', 'The SMS gateway is unreachable', error);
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

import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import { normalizeDigits } from '../text.js';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MS = 10 * 60 * 1000;

export function hashSignInCode(secret, phone, code) {
  return hashWithSecret(secret, `${phone}:${normalizeDigits(code).replace(/\D/g, '')}`);
}

/** A random `code`, and the fields that are stored in its place. */
export function createSignInCode(secret, phone, currentTime) {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const expiresAt = new Date(currentTime.getTime() + CODE_LIFETIME_MS);
  return { code, phone, codeHash: hashSignInCode(secret, phone, code), expiresAt };
}

export function generateSessionToken() {
  return randomBytes(32).toString('base64url');
}

/** A keyed hash, for values with too little entropy for a plain one: codes and phone numbers. */
export function hashWithSecret(secret, value) {
  return createHmac('sha256', secret).update(value).digest('hex');
}

export function hashSessionToken(token) {
  return hash('sha256', token);
}

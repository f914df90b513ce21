import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

const CODE_DIGIT_COUNT = 6;

export function generateSignInCode() {
  return String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
}

export function generateSessionToken() {
  return randomBytes(32).toString('base64url');
}

/** A keyed hash, for values with too little entropy for a plain one: codes and phone numbers. */
export function hashWithSecret(secret, value) {
  return createHmac('sha256', secret).update(value).digest('hex');
}

export function hashSessionToken(token) {
  return createHash('sha256').update(token).digest('hex');
}

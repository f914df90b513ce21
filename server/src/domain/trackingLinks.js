import { hashWithSecret } from './accounts/credentials.js';
import { isFinalStatus } from './jobs/status.js';

export const TRACKING_PAGE_PATH = '/track';
export const LINK_RETENTION_DAYS = 14;

const DAY_MS = 24 * 60 * 60 * 1000;
// 128 bits in hexadecimal digits, which no messaging app mistakes for punctuation or formatting.
const TOKEN_LENGTH = 32;
const TOKEN_PATH_PATTERN = new RegExp(`${TRACKING_PAGE_PATH}/+[^/]+`, 'gi');

export function deriveLinkToken(secret, linkId) {
  return hashWithSecret(secret, `tracking-link:${linkId}`).slice(0, TOKEN_LENGTH);
}

export function redactLinkToken(path) {
  return path.replace(TOKEN_PATH_PATTERN, `${TRACKING_PAGE_PATH}/{token}`);
}

export function hasTrackingExpired({ status, statusChangedAt }, currentTime) {
  return isFinalStatus(status) && currentTime - statusChangedAt >= LINK_RETENTION_DAYS * DAY_MS;
}

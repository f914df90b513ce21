import { vi } from 'vitest';

/** Resolves with the first truthy result of `getResult`. */
export function waitUntil(getResult, timeoutMs = 50_000) {
  return vi.waitUntil(getResult, { timeout: timeoutMs, interval: 25 });
}

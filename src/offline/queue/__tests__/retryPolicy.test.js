import { getRetryDelayMs } from '../retryPolicy';

test.each([
  [0, 1000],
  [1, 2000],
  [5, 32_000],
  [6, 60_000],
  [5000, 60_000],
])('waits after retry %d for at most %d ms', (retryCount, expectedDelayMs) => {
  expect(getRetryDelayMs(retryCount, 0)).toBe(expectedDelayMs);
});

test('shortens the delay by up to a quarter at random', () => {
  expect(getRetryDelayMs(6, 1)).toBe(45_000);
});

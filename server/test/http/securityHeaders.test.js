import request from 'supertest';
import { expect, test } from 'vitest';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

test.each([
  ['Strict-Transport-Security', 'max-age=31536000; includeSubDomains'],
  ['X-Content-Type-Options', 'nosniff'],
  ['Content-Security-Policy', "default-src 'none';frame-ancestors 'none'"],
  ['Cache-Control', 'no-store'],
  ['X-Powered-By', undefined],
])('responds with header %s: %s', async (name, expectedValue) => {
  const response = await request(server.url).get('/health');

  expect(response.get(name)).toBe(expectedValue);
});

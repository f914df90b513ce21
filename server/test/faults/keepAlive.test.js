import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { useDeployment } from '../support/useDeployment.js';

const deployment = useDeployment();

test('keeps an idle connection open for longer than the sample nginx configuration does', async () => {
  const nginxConfig = await readFile(new URL('../../deploy/nginx.conf', import.meta.url), 'utf8');
  const [, proxyTimeoutSeconds] = nginxConfig.match(/keepalive_timeout (\d+)s/);
  const server = await deployment.startProcess();

  const response = await fetch(`${server.url}/health`);

  const [, serverTimeoutSeconds] = response.headers.get('Keep-Alive').match(/timeout=(\d+)/);
  expect(Number(serverTimeoutSeconds)).toBeGreaterThan(Number(proxyTimeoutSeconds));
});

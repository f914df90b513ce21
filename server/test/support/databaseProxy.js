import { once } from 'node:events';
import net from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback proxy for `databaseUrl`. While paused, it behaves like a stopped PostgreSQL: it accepts and never responds. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const heldWrites = [];
  let isPaused = false;

  function forwardData(source, destination) {
    source.on('data', (chunk) =>
      isPaused ? heldWrites.push({ destination, chunk }) : destination.write(chunk),
    );
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  const proxy = net.createServer((clientSocket) => {
    const databaseSocket = net.connect(target);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => proxy.close());

  function pauseDatabase() {
    isPaused = true;
  }

  function resumeDatabase() {
    isPaused = false;
    for (const { destination, chunk } of heldWrites.splice(0)) destination.write(chunk);
  }

  url.host = `127.0.0.1:${proxy.address().port}`;
  return { url: url.href, pauseDatabase, resumeDatabase };
}

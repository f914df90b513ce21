import http from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { getUserRoom } from '../../src/realtime/rooms.js';
import { createSocketServer } from '../../src/realtime/socketServer.js';
import { createAdminFixture } from '../support/accountFixtures.js';
import { connectSocket } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = useTestServer();

test("relays events of every size around PostgreSQL's limit of 8,000 bytes", async () => {
  const admin = await createAdminFixture(server);
  const socket = await connectSocket(server, admin);
  const receivedTexts = [];
  socket.on('sized', (text) => receivedTexts.push(text));
  const logger = { warn: vi.fn() };
  const sender = createSocketServer({ config: server.dependencies.config, logger });
  sender.io.attach(http.createServer());
  onTestFinished(sender.close);
  // The adapter's envelope takes about 200 bytes.
  const texts = Array.from({ length: 300 }, (value, index) => 'x'.repeat(7700 + index));

  for (const text of texts) sender.io.to(getUserRoom(admin.id)).emit('sized', text);
  await waitUntil(() => receivedTexts.length === texts.length || logger.warn.mock.calls.length > 0);

  expect(logger.warn).not.toHaveBeenCalled();
});

import { once } from 'node:events';
import http from 'node:http';

/** An SMS gateway stand-in that keeps its messages in memory, oldest first. */
export function createSmsInbox(onMessage) {
  const messages = [];

  async function sendSms({ to, text }) {
    const message = { to, text, receivedAt: new Date().toISOString() };
    messages.push(message);
    onMessage?.(message);
  }

  function listMessages(phone) {
    return messages.filter((message) => !phone || message.to === phone);
  }

  function getLatestCode(phone) {
    return listMessages(phone)
      .map((message) => message.text.match(/^\d{6}/)?.[0])
      .findLast(Boolean);
  }

  return { sendSms, listMessages, getLatestCode };
}

/** An SMS inbox behind a loopback stand-in for Kannel's `sendsms`. */
export async function startSmsGateway() {
  const gateway = { ...createSmsInbox(), isResponding: true, responseDelayMs: 0 };
  const httpServer = http.createServer((request, response) => {
    gateway.sendSms(Object.fromEntries(new URL(request.url, gateway.url).searchParams));
    if (gateway.isResponding) setTimeout(() => response.writeHead(202).end(), gateway.responseDelayMs);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  gateway.url = `http://127.0.0.1:${httpServer.address().port}/cgi-bin/sendsms?password=gateway-password`;
  gateway.stop = () => httpServer.close().closeAllConnections();
  return gateway;
}

import { once } from 'node:events';
import http from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createKannelSmsGateway } from '../../src/adapters/smsGateway.js';
import { SmsTimeoutError } from '../../src/domain/errors.js';

const SMS = { to: '+27825550142', text: 'Job J-000001: 100% loaded & sealed #2' };
const ACCEPTED_REPLY = { status: 202, body: '0: Accepted for delivery' };

/** A loopback stand-in for Kannel's `sendsms`. Without a `reply` it never responds. */
async function startKannelStub(reply, gatewayOptions) {
  const queries = [];
  const httpServer = http.createServer((request, response) => {
    queries.push(Object.fromEntries(new URL(request.url, 'http://127.0.0.1').searchParams));
    if (reply) response.writeHead(reply.status).end(reply.body);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());

  const url = `http://127.0.0.1:${httpServer.address().port}/cgi-bin/sendsms?username=haulnote&password=secret`;
  return { gateway: createKannelSmsGateway(url, gatewayOptions), queries };
}

test('adds the number and text to the configured query', async () => {
  const { gateway, queries } = await startKannelStub(ACCEPTED_REPLY);

  await gateway.sendSms(SMS);

  expect(queries).toEqual([{ username: 'haulnote', password: 'secret', charset: 'UTF-8', ...SMS }]);
});

test.each(['Łódź to पुणे', 'Уголь'])('requests UCS-2 for "%s"', async (text) => {
  const { gateway, queries } = await startKannelStub(ACCEPTED_REPLY);

  await gateway.sendSms({ ...SMS, text });

  expect(queries).toMatchObject([{ text, coding: '2' }]);
});

test.each([
  ['Gāndhīdhām to Łódź', 'Gandhidham to Lodz'],
  ['King William`s Town – O’Neil', "King William's Town - O'Neil"],
  ['André Müller', 'André Müller'],
])('sends "%s" in the GSM alphabet as "%s"', async (text, expectedText) => {
  const { gateway, queries } = await startKannelStub(ACCEPTED_REPLY);

  await gateway.sendSms({ ...SMS, text });

  expect([queries[0].text, queries[0].coding]).toEqual([expectedText, undefined]);
});

test('resolves when the gateway queues the message', async () => {
  const { gateway } = await startKannelStub({ status: 202, body: '3: Queued for later delivery' });

  await expect(gateway.sendSms(SMS)).resolves.toBeUndefined();
});

test.each([
  ['bad credentials', 403],
  ['a bad number', 400],
])('rejects with sms_unavailable for %s', async (description, status) => {
  const { gateway } = await startKannelStub({ status, body: description });

  await expect(gateway.sendSms(SMS)).rejects.toMatchObject({
    code: 'sms_unavailable',
    message: `The SMS gateway responded with status ${status}`,
  });
});

test('rejects with SmsTimeoutError when the gateway never responds', async () => {
  const { gateway } = await startKannelStub(null, { timeoutMs: 50 });

  await expect(gateway.sendSms(SMS)).rejects.toBeInstanceOf(SmsTimeoutError);
});

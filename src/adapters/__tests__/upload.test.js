// Runs axios on React Native's own XMLHttpRequest and FormData, down to the native networking module.
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import Networking from 'react-native/Libraries/Network/RCTNetworking';
import { createHttpClient } from '../../services/httpClient';
import { postMultipart } from '../../services/postMultipart';
import { fileStore } from '../fileStore';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: (name, listener) =>
      jest.requireActual('react-native').DeviceEventEmitter.addListener(name, listener),
    sendRequest: jest.fn(),
    abortRequest: jest.fn(),
  },
}));
// axios reads these globals when it is loaded.
jest.mock('axios', () => {
  global.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
  global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});

const REQUEST_ID = 1;
const FILE = { uri: 'file:///documents/queue/receipt.jpg', mime: 'image/jpeg' };
let controller;

/** Resolves once the request has reached the native module. `outcome` resolves with the response or the error. */
async function startUpload(onProgress) {
  const httpClient = createHttpClient({
    apiUrl: 'https://api.test',
    getToken: async () => 'token',
    onApiResponse: jest.fn(),
    onUnreachable: jest.fn(),
  });
  const fields = { weightT: 34.18, note: null, file: await fileStore.getUploadPart(FILE) };
  const outcome = postMultipart(httpClient, '/proofs', fields, {
    signal: controller.signal,
    onProgress,
  }).catch((error) => error);

  await waitFor(() => expect(Networking.sendRequest).toHaveBeenCalled());
  const [, , , headers, body, , , timeoutMs, onRequestCreated] = Networking.sendRequest.mock.lastCall;
  onRequestCreated(REQUEST_ID);
  return { headers, body, timeoutMs, outcome };
}

beforeEach(() => {
  jest.clearAllMocks();
  controller = new AbortController();
});
afterEach(() => controller.abort());

test('passes the file by URI, after the text fields', async () => {
  const { body } = await startUpload();

  expect(body.getParts()).toMatchObject([
    { fieldName: 'weightT', string: '34.18' },
    { fieldName: 'file', uri: FILE.uri, name: 'upload.jpg', headers: { 'content-type': 'image/jpeg' } },
  ]);
});

test('leaves the content type to the native module, which adds the boundary', async () => {
  const { headers } = await startUpload();

  expect(headers).toEqual({ accept: expect.any(String), authorization: 'Bearer token' });
});

test('sets a native timeout of 30 minutes', async () => {
  const { timeoutMs } = await startUpload();

  expect(timeoutMs).toBe(30 * 60_000);
});

test('reports native progress as a fraction', async () => {
  const onProgress = jest.fn();
  await startUpload(onProgress);

  DeviceEventEmitter.emit('didSendNetworkData', [REQUEST_ID, 250, 1000]);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('resolves with the parsed response', async () => {
  const { outcome } = await startUpload();

  DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, 201, {}]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [REQUEST_ID, '{"objectKey":"key"}']);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID]);

  expect(await outcome).toMatchObject({ status: 201, data: { objectKey: 'key' } });
});

test('rejects a native timeout as unreachable', async () => {
  const { outcome } = await startUpload();

  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, 'timeout', true]);

  expect(await outcome).toMatchObject({ code: 'unreachable' });
});

test('aborts the native request', async () => {
  await startUpload();

  controller.abort();

  expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

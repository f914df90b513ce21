import { File, Paths } from 'expo-file-system';
import { fileStore } from '../fileStore';

// jest-expo backs expo-file-system with the library's own in-memory file system.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DIRECTORY = 'queue/user-1';
const RELATIVE_PATH = `${DIRECTORY}/receipt.pdf`;
const REQUEST = { url: 'https://api.test/media/key', headers: { Authorization: 'Bearer token' } };

function interruptDownload() {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination) => {
    destination.write('partial');
    throw new Error('Connection reset');
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

test('keeps a saved file after the cache is purged', async () => {
  const pickedFile = new File(Paths.cache, 'picked.pdf');
  pickedFile.write('content');

  await fileStore.saveFile(pickedFile.uri, RELATIVE_PATH);
  pickedFile.delete();

  expect(await fileStore.readText(RELATIVE_PATH)).toBe('content');
});

test('reports a picked file that the system has purged', async () => {
  const purgedUri = new File(Paths.cache, 'purged.jpg').uri;

  await expect(fileStore.saveFile(purgedUri, RELATIVE_PATH)).rejects.toMatchObject({ code: 'file_missing' });
});

test('resolves a relative path in the document directory', async () => {
  await fileStore.appendText(RELATIVE_PATH, 'content');

  expect(await fileStore.findFileUri(RELATIVE_PATH)).toBe(new File(Paths.document, RELATIVE_PATH).uri);
});

test.each([
  ['findFileUri', null],
  ['readText', null],
  ['listFileNames', []],
  ['removeFile', undefined],
  ['removeDirectory', undefined],
])('%s resolves with %j for a missing path', async (methodName, expectedResult) => {
  expect(await fileStore[methodName]('missing')).toEqual(expectedResult);
});

test('appends to existing text', async () => {
  await fileStore.appendText(RELATIVE_PATH, 'first,');
  await fileStore.appendText(RELATIVE_PATH, 'second');

  expect(await fileStore.readText(RELATIVE_PATH)).toBe('first,second');
});

test('refuses to append on a full disk', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);

  await expect(fileStore.appendText(RELATIVE_PATH, 'content')).rejects.toMatchObject({
    code: 'storage_full',
  });
});

test('reports the metadata that eviction sorts by', async () => {
  await fileStore.appendText(RELATIVE_PATH, 'content');

  expect(await fileStore.getFileInfo(RELATIVE_PATH)).toEqual({
    sizeBytes: 7,
    modifiedAtMs: expect.any(Number),
  });
});

test.each([
  ['removeFile', RELATIVE_PATH],
  ['removeDirectory', DIRECTORY],
])('%s deletes the file', async (methodName, relativePath) => {
  await fileStore.appendText(RELATIVE_PATH, 'content');

  await fileStore[methodName](relativePath);

  expect(await fileStore.findFileUri(RELATIVE_PATH)).toBeNull();
});

test('downloads a file that requires the token', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination, { headers }) => {
    if (headers.Authorization !== 'Bearer token') throw new Error('Response has status 401');
    destination.write('content');
  });

  await fileStore.downloadFile(REQUEST, RELATIVE_PATH);

  expect(await fileStore.readText(RELATIVE_PATH)).toBe('content');
});

test('moves a complete download to its path', async () => {
  await fileStore.downloadFile(REQUEST, RELATIVE_PATH);

  expect(await fileStore.listFileNames(DIRECTORY)).toEqual(['receipt.pdf']);
});

test('leaves no file after an interrupted download', async () => {
  interruptDownload();

  await expect(fileStore.downloadFile(REQUEST, RELATIVE_PATH)).rejects.toMatchObject({
    code: 'download_failed',
  });

  expect([...Paths.document.list(), ...Paths.cache.list()]).toEqual([]);
});

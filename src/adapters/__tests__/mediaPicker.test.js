import { randomUUID } from 'node:crypto';
import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { convertToJpeg } from '../imageConverter';
import { mediaPicker } from '../mediaPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('../imageConverter', () => ({ convertToJpeg: jest.fn() }));
jest.useFakeTimers();

const HEIC_CONTENT = '\0\0\0\x18ftypheic';
const PDF_CONTENT = '%PDF-1.7';
const CONVERTED_FILE = { uri: writeCacheFile('JPEG'), mime: 'image/jpeg', sizeBytes: 4 };

function writeCacheFile(content) {
  const file = new File(Paths.cache, randomUUID());
  file.write(content);
  return file.uri;
}

function buildPickerResult(content, mimeType) {
  return { canceled: false, assets: [{ uri: writeCacheFile(content), mimeType }] };
}

async function pickFile(source) {
  const [file] = await Promise.all([mediaPicker.pickFile(source), jest.runAllTimersAsync()]);
  return file;
}

beforeEach(() => {
  convertToJpeg.mockResolvedValue(CONVERTED_FILE.uri);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('waits for the picker to close only on iOS', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(buildPickerResult(HEIC_CONTENT, 'image/heic'));
  const onPicked = jest.fn();

  mediaPicker.pickFile('camera').then(onPicked);
  await jest.advanceTimersByTimeAsync(0);

  expect(onPicked).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

test.each(['image/jpeg', 'application/pdf'])('converts HEIC bytes labelled %s', async (mimeType) => {
  DocumentPicker.getDocumentAsync.mockResolvedValue(buildPickerResult(HEIC_CONTENT, mimeType));

  expect(await pickFile('files')).toEqual(CONVERTED_FILE);
});

test.each(['application/pdf', 'application/octet-stream', null])(
  'keeps a PDF labelled %s',
  async (mimeType) => {
    const result = buildPickerResult(PDF_CONTENT, mimeType);
    DocumentPicker.getDocumentAsync.mockResolvedValue(result);

    expect(await pickFile('files')).toEqual({
      uri: result.assets[0].uri,
      mime: 'application/pdf',
      sizeBytes: 8,
    });
  },
);

test('requests a readable copy of an image, a PDF or an unlabelled file', async () => {
  await pickFile('files');

  expect(DocumentPicker.getDocumentAsync).toHaveBeenLastCalledWith({
    type: ['image/*', 'application/pdf', 'application/octet-stream'],
    copyToCacheDirectory: true,
  });
});

test('rejects an empty file', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue(buildPickerResult('', 'application/pdf'));

  await expect(pickFile('files')).rejects.toMatchObject({ code: 'file_empty' });
});

test('resolves with null when the user cancels', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFile('gallery')).toBeNull();
});

test('rejects with camera_denied without the camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(pickFile('camera')).rejects.toMatchObject({ code: 'camera_denied' });
});

test('rejects with camera_denied without the storage permission of Android 9', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await expect(pickFile('camera')).rejects.toMatchObject({ code: 'camera_denied' });
});

test('recovers the photo of a process that Android killed', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(buildPickerResult(HEIC_CONTENT, 'image/jpeg'));

  expect(await mediaPicker.recoverPhoto()).toEqual(CONVERTED_FILE);
});

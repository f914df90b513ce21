import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  buildImageContent,
  closePicker,
  destroyActivity,
  readImageSize,
} from '../../../test/native/fakeImages';
import { phone, startProcess } from '../../../test/native/phoneState';
import { flushPromises } from '../../../test/native/simulatedPhone';
import { mediaPicker } from '../mediaPicker';

const HEIC_HEADER = '\0\0\0\x18ftypheic';

function buildPngHeader(colorType) {
  return `\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0\x03\x20\0\0\x02\x58\x08${String.fromCharCode(colorType)}`;
}

/** The user spends 3 s in the picker. */
async function pickFile(source, content) {
  const operatePicker = async () => {
    await jest.advanceTimersByTimeAsync(3000);
    if (phone.openPicker) closePicker(content);
    await jest.advanceTimersByTimeAsync(1000);
  };
  const [file] = await Promise.all([mediaPicker.pickFile(source), operatePicker()]);
  return file;
}

async function destroyActivityDuringCapture() {
  mediaPicker.pickFile('camera');
  await flushPromises();
  destroyActivity();
  closePicker(buildImageContent());
}

beforeEach(() => startProcess('active'));

test.each([
  [4032, 3024, { width: 2000, height: 1500 }],
  [3024, 4032, { width: 1500, height: 2000 }],
  [2001, 2001, { width: 2000, height: 2000 }],
  [800, 600, { width: 800, height: 600 }],
])('converts a photo of %i × %i to %j', async (width, height, expectedSize) => {
  const { uri } = await pickFile('camera', buildImageContent({ width, height }));

  expect(await readImageSize(uri)).toEqual(expectedSize);
});

test.each([
  ['a HEIC image', 'jpeg', HEIC_HEADER],
  ['an opaque PNG', 'jpeg', buildPngHeader(2)],
  ['a PNG with an alpha channel', 'png', buildPngHeader(6)],
  ['a PNG with a transparent colour', 'png', `${buildPngHeader(2)}tRNS`],
  ['an opaque WebP', 'jpeg', 'RIFF\0\0\0\0WEBPVP8X\0\0\0\0\0'],
  ['a WebP with an alpha channel', 'png', 'RIFF\0\0\0\0WEBPVP8X\0\0\0\0\x10'],
])('saves %s as %s', async (description, format, header) => {
  const { uri, mime } = await pickFile('files', buildImageContent({ header }));

  expect([mime, await new File(uri).text()]).toEqual([`image/${format}`, expect.stringContaining(format)]);
});

test('releases each bitmap', async () => {
  await pickFile('camera', buildImageContent());

  expect(phone.process.retainedBitmapCount).toBe(0);
});

test.each(['%PDF-1.7', '\r\n%PDF-1.7', '\xef\xbb\xbf%PDF-1.7'])(
  'keeps the PDF %j unchanged',
  async (content) => {
    expect(await pickFile('files', content)).toMatchObject({
      mime: 'application/pdf',
      sizeBytes: content.length,
    });
  },
);

test.each([
  ['unsupported_file', 'plain text'],
  ['file_empty', ''],
])('rejects with %s for the content %j', async (code, content) => {
  await expect(pickFile('files', content)).rejects.toMatchObject({ code });
});

test('resolves with null when the user cancels', async () => {
  expect(await pickFile('gallery', null)).toBeNull();
});

test.each(['hasCameraPermission', 'hasStoragePermission'])(
  'rejects with camera_denied when %s is false',
  async (setting) => {
    phone[setting] = false;

    await expect(mediaPicker.pickFile('camera')).rejects.toMatchObject({ code: 'camera_denied' });
  },
);

test('waits for the picker to close only on iOS', async () => {
  const pickedFiles = [];
  mediaPicker.pickFile('camera').then((file) => pickedFiles.push(file));
  await flushPromises();

  closePicker(buildImageContent());
  await flushPromises();

  expect(pickedFiles).toHaveLength(Platform.select({ android: 1, ios: 0 }));
});

if (Platform.OS === 'android') {
  test('recovers the photo after the activity was destroyed', async () => {
    await destroyActivityDuringCapture();

    expect(await mediaPicker.recoverPhoto()).toMatchObject({ mime: 'image/jpeg' });
  });

  test('reports a picker that no longer opens after the activity was destroyed', async () => {
    await destroyActivityDuringCapture();

    await expect(mediaPicker.pickFile('camera')).rejects.toMatchObject({ code: 'picker_unavailable' });
  });
}

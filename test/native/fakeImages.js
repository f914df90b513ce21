import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { phone } from './phoneState';

// The behaviour of ImagePickerModule.kt and ImageManipulatorModule.kt.

export const JPEG_HEADER = '\xff\xd8\xff';
const modificationTimesByUri = new Map();

// The library's in-memory file system counts writes in place of time.
beforeEach(() => {
  jest.spyOn(File.prototype, 'lastModified', 'get').mockImplementation(function getLastModified() {
    return modificationTimesByUri.get(this.uri) ?? Date.now();
  });
});

/** A fake image is a real format's header, followed by its size as text. */
export function buildImageContent({ header = JPEG_HEADER, width = 4032, height = 3024 } = {}) {
  return `${header} size=${width}x${height}`;
}

export function writeCacheFile(content, directoryName = 'DocumentPicker') {
  const file = new File(Paths.cache, directoryName, randomUUID());
  file.parentDirectory.create({ idempotent: true });
  return writeContent(file, content);
}

function writeContent(file, content) {
  file.write(Uint8Array.from(Buffer.from(content, 'latin1')));
  modificationTimesByUri.set(file.uri, Date.now());
  return file;
}

export async function readImageSize(uri) {
  const match = (await new File(uri).text()).match(/size=(\d+)x(\d+)$/);
  if (!match) throw new Error(`Cannot decode "${uri}"`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

async function launchPicker() {
  const { process } = phone;
  if (process.isPickerOpen) return { canceled: true, assets: null };
  process.isPickerOpen = true;
  const result = await new Promise((resolve) => {
    phone.openPicker = { file: writeCacheFile('', 'ImagePicker'), deliverResult: resolve, process };
  });
  process.isPickerOpen = false;
  return result;
}

/** The user takes a photo with `content`, or cancels with null. Only the process that opened the picker gets a result. */
export function closePicker(content) {
  const { file, deliverResult, process } = phone.openPicker;
  phone.openPicker = null;
  const isCancelled = content === null;
  if (!isCancelled) writeContent(file, content);
  if (process === phone.process) {
    deliverResult({ canceled: isCancelled, assets: isCancelled ? null : [{ uri: file.uri }] });
  }
}

/** The open picker's promise then never settles, and its result becomes the pending one. */
export function destroyActivity() {
  phone.openPicker.deliverResult = (pendingPickerResult) =>
    Object.assign(phone.process, { pendingPickerResult });
}

export const fakeImagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: phone.hasCameraPermission }),
  launchImageLibraryAsync: launchPicker,
  getPendingResultAsync: async () => phone.process.pendingPickerResult,

  async launchCameraAsync() {
    if (phone.hasStoragePermission) return launchPicker();
    throw Object.assign(new Error('User rejected permissions'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  },
};

export const fakeDocumentPicker = { getDocumentAsync: launchPicker };

function createManipulationContext(sourceUri) {
  let targetSize = {};

  async function renderImage() {
    const sourceSize = await readImageSize(sourceUri);
    const scale = targetSize.width / sourceSize.width || targetSize.height / sourceSize.height || 1;
    const size = {
      width: Math.round(sourceSize.width * scale),
      height: Math.round(sourceSize.height * scale),
    };
    phone.process.retainedBitmapCount += 1;
    return {
      ...size,
      saveAsync: async ({ format }) => ({
        uri: writeCacheFile(buildImageContent({ header: format, ...size }), 'ImageManipulator').uri,
      }),
      release() {
        phone.process.retainedBitmapCount -= 1;
      },
    };
  }

  return {
    renderAsync: renderImage,
    resize(size) {
      targetSize = size;
    },
    release() {},
  };
}

export const fakeImageManipulator = {
  ImageManipulator: { manipulate: createManipulationContext },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};

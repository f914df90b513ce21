import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { AppError } from '../utils/errors';
import { PDF_MIME } from '../utils/files';
import { getElapsedMs } from '../utils/timing';
import { convertImage } from './imageConverter';

const IMAGE_OPTIONS = { mediaTypes: ['images'], quality: 1 };
// Mail and chat apps save some PDFs with the generic type, and the picker disables any type that is not listed.
const DOCUMENT_OPTIONS = {
  type: ['image/*', PDF_MIME, 'application/octet-stream'],
  copyToCacheDirectory: true,
};
const PDF_SIGNATURE = '%PDF-';
// A PDF may have other bytes before its signature, within this length.
const HEADER_LENGTH_BYTES = 1024;
// Android's camera app writes into this directory, to a file that the library creates empty at launch.
const PICKER_DIRECTORY_NAME = 'ImagePicker';
// Some file systems store whole seconds.
const FILE_TIME_RESOLUTION_MS = 1000;
const MIN_CANCELLATION_DELAY_MS = 600;
const IOS_DISMISSAL_DURATION_MS = 600;

/**
 * After Android has destroyed the activity under an open picker, the library cancels every launch at once until the
 * process ends. No user cancels within MIN_CANCELLATION_DELAY_MS.
 */
async function launchImagePicker(launchPicker) {
  const launchTimeMs = Date.now();
  const result = await launchPicker(IMAGE_OPTIONS);
  if (
    Platform.OS === 'android' &&
    result.canceled &&
    getElapsedMs(launchTimeMs) < MIN_CANCELLATION_DELAY_MS
  ) {
    throw new AppError('picker_unavailable', 'The image picker was cancelled before it opened');
  }
  return result;
}

async function launchCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('camera_denied', 'Camera permission is not granted');

  return launchImagePicker(ImagePicker.launchCameraAsync).catch((error) => {
    if (error.code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
    // Before Android 10, launching the camera also requests the storage permission.
    throw new AppError('camera_denied', 'Storage permission is not granted', { cause: error });
  });
}

const LAUNCHERS = {
  camera: launchCamera,
  gallery: () => launchImagePicker(ImagePicker.launchImageLibraryAsync),
  files: () => DocumentPicker.getDocumentAsync(DOCUMENT_OPTIONS),
};

// iOS returns the result as the picker starts to close. Until it has closed, a sheet under it cannot be dismissed.
async function waitForPickerDismissal() {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

function readHeader(file) {
  const fileHandle = file.open(FileMode.ReadOnly);
  try {
    return String.fromCharCode(...fileHandle.readBytes(Math.min(file.size, HEADER_LENGTH_BYTES)));
  } finally {
    fileHandle.close();
  }
}

async function convertFile(sourceUri) {
  if (!sourceUri) return null;
  const file = new File(sourceUri);
  if (file.size === 0) throw new AppError('file_empty', 'The picked file is empty');
  const header = readHeader(file);
  if (header.includes(PDF_SIGNATURE)) return { uri: sourceUri, mime: PDF_MIME, sizeBytes: file.size };

  const image = await convertImage(sourceUri, header);
  return { ...image, sizeBytes: new File(image.uri).size };
}

/** The newest non-empty file that the camera has written since `launchTimeMs`, or undefined. */
function findCapturedFile(launchTimeMs) {
  const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
  return (directory.exists ? directory.list() : [])
    .filter((file) => file.size > 0 && file.lastModified > launchTimeMs - FILE_TIME_RESOLUTION_MS)
    .sort((first, second) => second.lastModified - first.lastModified)[0];
}

/** `pickFile` and `recoverPhoto` resolve with `{ uri, mime, sizeBytes }` of a cached image or PDF, or with null. */
export const mediaPicker = {
  /** @param {'camera' | 'gallery' | 'files'} source */
  async pickFile(source) {
    const result = await LAUNCHERS[source]();
    const [file] = await Promise.all([convertFile(result.assets?.[0].uri), waitForPickerDismissal()]);
    return file;
  },

  /** Any file, as it is. The server identifies a spreadsheet, because apps save CSV under many MIME types. */
  async pickSpreadsheet() {
    const { assets } = await DocumentPicker.getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const [{ uri, name }] = assets;
    return { uri, name, mime: 'application/octet-stream', sizeBytes: new File(uri).size };
  },

  /** The photo of an interrupted `pickFile`. The library has a result after a destroyed activity, but not after a kill. */
  async recoverPhoto(launchTimeMs) {
    const result = await ImagePicker.getPendingResultAsync();
    return convertFile(result?.assets?.[0].uri ?? findCapturedFile(launchTimeMs)?.uri);
  },
};

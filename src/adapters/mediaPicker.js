import * as DocumentPicker from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { AppError } from '../utils/errors';
import { PDF_MIME } from '../utils/files';
import { convertToJpeg } from './imageConverter';

const IMAGE_OPTIONS = { mediaTypes: ['images'], quality: 1 };
// Mail and chat apps save some PDFs with the generic type, and the picker disables any type that is not listed.
const DOCUMENT_OPTIONS = {
  type: ['image/*', PDF_MIME, 'application/octet-stream'],
  copyToCacheDirectory: true,
};
const PDF_SIGNATURE = '%PDF-';
const IOS_DISMISSAL_DURATION_MS = 600;

async function launchCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('camera_denied', 'Camera permission is not granted');

  return ImagePicker.launchCameraAsync(IMAGE_OPTIONS).catch((error) => {
    if (error.code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
    // Before Android 10, launching the camera also requests the storage permission.
    throw new AppError('camera_denied', 'Storage permission is not granted', { cause: error });
  });
}

const LAUNCHERS = {
  camera: launchCamera,
  gallery: () => ImagePicker.launchImageLibraryAsync(IMAGE_OPTIONS),
  files: () => DocumentPicker.getDocumentAsync(DOCUMENT_OPTIONS),
};

// iOS returns the result as the picker starts to close. Until it has closed, a sheet under it cannot be dismissed.
async function waitForPickerDismissal() {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

function hasPdfSignature(file) {
  const fileHandle = file.open(FileMode.ReadOnly);
  try {
    return new TextDecoder().decode(fileHandle.readBytes(PDF_SIGNATURE.length)) === PDF_SIGNATURE;
  } finally {
    fileHandle.close();
  }
}

async function convertPickerResult(result) {
  const asset = result?.assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  if (file.size === 0) throw new AppError('file_empty', 'The picked file is empty');
  if (hasPdfSignature(file)) return { uri: asset.uri, mime: PDF_MIME, sizeBytes: file.size };

  const uri = await convertToJpeg(asset.uri);
  return { uri, mime: 'image/jpeg', sizeBytes: new File(uri).size };
}

/** `pickFile` and `recoverPhoto` resolve with `{ uri, mime, sizeBytes }` of a JPEG or PDF in the cache directory, or with null. */
export const mediaPicker = {
  /** @param {'camera' | 'gallery' | 'files'} source */
  async pickFile(source) {
    const result = await LAUNCHERS[source]();
    const [file] = await Promise.all([convertPickerResult(result), waitForPickerDismissal()]);
    return file;
  },

  /** Any file, as it is. The server identifies a spreadsheet, because apps save CSV under many MIME types. */
  async pickSpreadsheet() {
    const { assets } = await DocumentPicker.getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const [{ uri, name }] = assets;
    return { uri, name, mime: 'application/octet-stream', sizeBytes: new File(uri).size };
  },

  /** The photo that was taken while Android killed the app. */
  recoverPhoto: async () => convertPickerResult(await ImagePicker.getPendingResultAsync()),
};

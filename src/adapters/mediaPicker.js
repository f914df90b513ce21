import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { AppError } from '../utils/errors';
import { PDF_MIME } from '../utils/files';
import { convertToJpeg } from './imageConverter';

const IMAGE_OPTIONS = { mediaTypes: ['images'], quality: 1 };

async function launchCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('camera_denied', 'Camera permission is not granted');
  return ImagePicker.launchCameraAsync(IMAGE_OPTIONS);
}

const LAUNCHERS = {
  camera: launchCamera,
  gallery: () => ImagePicker.launchImageLibraryAsync(IMAGE_OPTIONS),
  files: () => DocumentPicker.getDocumentAsync({ type: ['image/*', PDF_MIME], copyToCacheDirectory: true }),
};

async function convertPickerResult(result) {
  const asset = result?.assets?.[0];
  if (!asset) return null;

  const isPdf = asset.mimeType === PDF_MIME;
  const uri = isPdf ? asset.uri : await convertToJpeg(asset.uri);
  return { uri, mime: isPdf ? PDF_MIME : 'image/jpeg', sizeBytes: new File(uri).size };
}

/** Both methods resolve with `{ uri, mime, sizeBytes }` of a JPEG or PDF in the cache directory, or with null. */
export const mediaPicker = {
  /** @param {'camera' | 'gallery' | 'files'} source */
  pickFile: async (source) => convertPickerResult(await LAUNCHERS[source]()),
  /** The photo that was taken while Android killed the app. */
  recoverPhoto: async () => convertPickerResult(await ImagePicker.getPendingResultAsync()),
};

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { MAX_IMAGE_SIDE_PX } from '../domain/limits';
import { AppError } from '../utils/errors';

const JPEG_QUALITY = 0.8;

async function limitImageSize(context) {
  // The decoder applies the EXIF orientation, so these are the upright dimensions.
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  if (Math.max(width, height) <= MAX_IMAGE_SIDE_PX) return;
  context.resize(width >= height ? { width: MAX_IMAGE_SIDE_PX } : { height: MAX_IMAGE_SIDE_PX });
}

async function saveJpeg(context) {
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  return uri;
}

/**
 * Converts any image that the phone can decode to an upright JPEG, and resolves with its URI. It ignores the
 * declared type, because pickers can label HEIC as JPEG.
 */
export async function convertToJpeg(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    await limitImageSize(context);
    return await saveJpeg(context);
  } catch (error) {
    throw new AppError('unsupported_file', 'The picked file cannot be converted to JPEG', { cause: error });
  } finally {
    context.release();
  }
}

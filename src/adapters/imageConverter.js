import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { MAX_IMAGE_SIDE_PX } from '../constants/limits';
import { AppError } from '../utils/errors';

const JPEG_QUALITY = 0.8;

async function renderJpeg(context) {
  // The decoder applies the EXIF orientation, so these are the upright dimensions.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_IMAGE_SIDE_PX) {
    const size = image.width >= image.height ? { width: MAX_IMAGE_SIDE_PX } : { height: MAX_IMAGE_SIDE_PX };
    image = await context.resize(size).renderAsync();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}

/**
 * Converts any image that the phone can decode to an upright JPEG, and resolves with its URI. It ignores the
 * declared type, because pickers can label HEIC as JPEG.
 */
export async function convertToJpeg(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    return await renderJpeg(context);
  } catch (error) {
    throw new AppError('unsupported_file', 'The picked file cannot be converted to JPEG', { cause: error });
  } finally {
    context.release();
  }
}

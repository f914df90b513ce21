import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { MAX_IMAGE_SIDE_PX } from '../domain/limits';
import { AppError } from '../utils/errors';

const JPEG_OUTPUT = { mime: 'image/jpeg', options: { format: SaveFormat.JPEG, compress: 0.8 } };
const PNG_OUTPUT = { mime: 'image/png', options: { format: SaveFormat.PNG } };
const PNG_COLOR_TYPE_OFFSET = 25;
const OPAQUE_PNG_COLOR_TYPES = [0, 2];
const WEBP_FLAGS_OFFSET = 20;
const WEBP_ALPHA_FLAG = 0x10;

function canHaveTransparency(header) {
  if (header.startsWith('\x89PNG')) {
    return (
      !OPAQUE_PNG_COLOR_TYPES.includes(header.charCodeAt(PNG_COLOR_TYPE_OFFSET)) || header.includes('tRNS')
    );
  }
  if (header.startsWith('WEBPVP8X', 8)) {
    return Boolean(header.charCodeAt(WEBP_FLAGS_OFFSET) & WEBP_ALPHA_FLAG);
  }
  return header.startsWith('WEBPVP8L', 8) || header.startsWith('GIF89a');
}

async function limitImageSize(context) {
  // The decoder applies the EXIF orientation, so these are the upright dimensions.
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  if (Math.max(width, height) <= MAX_IMAGE_SIDE_PX) return;
  context.resize(width >= height ? { width: MAX_IMAGE_SIDE_PX } : { height: MAX_IMAGE_SIDE_PX });
}

async function saveImage(context, { mime, options }) {
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync(options);
  image.release();
  return { uri, mime };
}

/**
 * Converts any image that the phone can decode to an upright JPEG, and resolves with `{ uri, mime }`. An image with
 * transparency becomes a PNG: the library cannot flatten it, and Android's JPEG encoder turns transparency black.
 * @param {string} header The file's first bytes, one character each. Pickers can label HEIC as JPEG.
 */
export async function convertImage(sourceUri, header) {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    await limitImageSize(context);
    return await saveImage(context, canHaveTransparency(header) ? PNG_OUTPUT : JPEG_OUTPUT);
  } catch (error) {
    throw new AppError('unsupported_file', 'The picked file cannot be decoded as an image', { cause: error });
  } finally {
    context.release();
  }
}

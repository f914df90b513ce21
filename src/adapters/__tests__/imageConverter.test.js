import { ImageManipulator } from 'expo-image-manipulator';
import { convertToJpeg } from '../imageConverter';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/photo.heic';

function mockDecodedImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/converted.${format}` });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { renderAsync: jest.fn(async () => image), resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test('saves a JPEG, also of an image that needs no resizing', async () => {
  mockDecodedImage(800, 600);

  expect(await convertToJpeg(SOURCE_URI)).toBe('file:///cache/converted.jpeg');
});

test.each([
  [4032, 3024, [{ width: 2000 }]],
  [3024, 4032, [{ height: 2000 }]],
  [2001, 2001, [{ width: 2000 }]],
  [2000, 1500, []],
])('resizes an image of %i × %i with %j', async (width, height, expectedSizes) => {
  const { context } = mockDecodedImage(width, height);

  await convertToJpeg(SOURCE_URI);

  expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
});

test('releases each bitmap that it renders', async () => {
  const { context, image } = mockDecodedImage(4032, 3024);

  await convertToJpeg(SOURCE_URI);

  expect(image.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
});

test('rejects with unsupported_file when decoding fails', async () => {
  const { context } = mockDecodedImage(800, 600);
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(convertToJpeg(SOURCE_URI)).rejects.toMatchObject({ code: 'unsupported_file' });
});

import { convertImage } from '../../src/adapters/imageConverter';
import { PDF_MIME } from '../../src/utils/files';

function openFileDialog(accept) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Every source opens the browser's file dialog. */
export const mediaPicker = {
  async pickFile(source) {
    const file = await openFileDialog(source === 'files' ? `image/*,${PDF_MIME}` : 'image/*');
    if (!file) return null;
    if (file.type === PDF_MIME) {
      return { uri: URL.createObjectURL(file), mime: PDF_MIME, sizeBytes: file.size };
    }

    const header = String.fromCharCode(...new Uint8Array(await file.slice(0, 1024).arrayBuffer()));
    const image = await convertImage(URL.createObjectURL(file), header);
    return { ...image, sizeBytes: (await (await fetch(image.uri)).blob()).size };
  },

  async pickSpreadsheet() {
    const file = await openFileDialog('');
    return file && { uri: URL.createObjectURL(file), name: file.name, mime: file.type, sizeBytes: file.size };
  },

  recoverPhoto: async () => null,
};

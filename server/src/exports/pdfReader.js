import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

const DAMAGED_DEFECT = { reason: 'damaged', message: 'file is a truncated or damaged PDF' };
const PASSWORD_DEFECT = { reason: 'password', message: 'file is a PDF that needs a password' };

/** The empty password opens a PDF that only restricts editing or printing. */
export function loadPdf(bytes) {
  return PDFDocument.load(bytes, { password: '', parseSpeed: ParseSpeeds.Fastest, updateMetadata: false });
}

/** pdf-lib recovers what it can from a truncated file. In a whole one, `startxref` follows the last object. */
function isTruncated(bytes) {
  return bytes.lastIndexOf('startxref') <= bytes.lastIndexOf('endobj');
}

/**
 * Runs in a worker thread.
 * @param {Uint8Array} fileBytes
 * @returns {Promise<{ reason: string, message: string } | null>} Null for a PDF that opens.
 * @public
 */
export async function findPdfDefect(fileBytes) {
  const bytes = Buffer.from(fileBytes.buffer, fileBytes.byteOffset, fileBytes.byteLength);
  if (isTruncated(bytes)) return DAMAGED_DEFECT;
  try {
    const pdf = await loadPdf(bytes);
    return pdf.getPageCount() > 0 ? null : DAMAGED_DEFECT;
  } catch (error) {
    // Neither V8 nor pdf-lib has an error code for these.
    if (/allocation failed/.test(error.message)) throw error;
    return /password/i.test(error.message) ? PASSWORD_DEFECT : DAMAGED_DEFECT;
  }
}

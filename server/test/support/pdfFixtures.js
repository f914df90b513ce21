import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';

/** No page of a delivery record has this width, in points. */
export const PROOF_PAGE_WIDTH = 300;

/** `options` are pdfkit's, such as `userPassword`. `paddingBytes` are incompressible, and belong to the first page. */
export function buildPdf({ pageCount = 1, paddingBytes = 0, ...options } = {}) {
  const document = new PdfDocument({ size: [PROOF_PAGE_WIDTH, 400], compress: false, ...options });
  const padding = document.ref();
  padding.end(randomBytes(paddingBytes));
  document.page.dictionary.data.PieceInfo = padding;
  document.text('Ticket page 1');
  for (let pageNumber = 2; pageNumber <= pageCount; pageNumber += 1) {
    document.addPage().text(`Ticket page ${pageNumber}`);
  }
  document.end();
  return buffer(document);
}

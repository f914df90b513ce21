import { readFile } from 'node:fs/promises';
import { PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { MAX_FILE_SIZE_BYTES } from '../domain/media.js';
import { loadPdf } from './pdfReader.js';

// A bill and a receipt of the largest size fit.
const MAX_TOTAL_SIZE_BYTES = 2 * MAX_FILE_SIZE_BYTES;
const MAX_PAGES_PER_PROOF = 10;
const MAX_APPENDIX_PAGE_COUNT = 50;
// The entries of a page or an annotation that run a script or follow a link.
const ACTION_KEYS = ['A', 'AA', 'Dest'].map((key) => PDFName.of(key));

/**
 * @typedef {object} ProofFile
 * @property {string} filePath
 * @property {number} sizeBytes
 * @property {boolean} isPdf
 * @property {boolean} isMissing
 * @property {Uint8Array | null} image A JPEG to print.
 */

function removeActions(page) {
  const annotations = page.node.Annots()?.asArray() ?? [];
  const nodes = [page.node, ...annotations.map((reference) => page.doc.context.lookup(reference))];
  for (const node of nodes.filter((candidate) => candidate instanceof PDFDict)) {
    for (const key of ACTION_KEYS) node.delete(key);
  }
}

/** Copies whole pages, which keeps their rotation, stamps and filled form fields. */
async function copyPages(source, target, pageCount) {
  const pages = await target.copyPages(source, source.getPageIndices().slice(0, pageCount));
  for (const page of pages) target.addPage(page);
}

async function addToAppendix(appendix, bytes) {
  const source = await loadPdf(bytes);
  const previousPageCount = appendix.getPageCount();
  const pageCount = source.getPageCount();
  const printedPageCount = Math.min(
    pageCount,
    MAX_PAGES_PER_PROOF,
    MAX_APPENDIX_PAGE_COUNT - previousPageCount,
  );
  source.getPages().slice(0, printedPageCount).forEach(removeActions);
  await copyPages(source, appendix, printedPageCount);
  return { firstPageNumber: previousPageCount + 1, printedPageCount, pageCount };
}

/**
 * Collects the pages of PDF proofs in `appendix`. Within MAX_TOTAL_SIZE_BYTES, a file without an `image` gains its
 * `pages` there and, from the bytes that then remain, its original as `attachment`.
 * @param {ProofFile[]} inputFiles
 */
export async function prepareProofFiles(inputFiles) {
  const appendix = await PDFDocument.create();
  const proofFiles = inputFiles.map((file) => ({ ...file, pages: null, attachment: null }));
  const unprintedFiles = proofFiles.filter(({ image, isMissing }) => !image && !isMissing);
  let remainingBytes = MAX_TOTAL_SIZE_BYTES;

  for (const file of unprintedFiles.filter(({ isPdf }) => isPdf)) {
    if (file.sizeBytes > remainingBytes || appendix.getPageCount() === MAX_APPENDIX_PAGE_COUNT) continue;
    // A stored PDF that cannot be parsed is only attached.
    file.pages = await addToAppendix(appendix, await readFile(file.filePath)).catch(() => null);
    if (file.pages) remainingBytes -= file.sizeBytes;
  }
  for (const file of unprintedFiles) {
    if (file.sizeBytes > remainingBytes) continue;
    file.attachment = await readFile(file.filePath);
    remainingBytes -= file.sizeBytes;
  }
  return { proofFiles, appendix };
}

export async function appendPages(recordBytes, appendix) {
  if (appendix.getPageCount() === 0) return recordBytes;
  const record = await loadPdf(recordBytes);
  await copyPages(appendix, record, appendix.getPageCount());
  return record.save({ useObjectStreams: false, objectsPerTick: Infinity });
}

import { buffer } from 'node:stream/consumers';
import Papa from 'papaparse';
import PdfDocument from 'pdfkit';
import { vi } from 'vitest';
import yauzl from 'yauzl';
import { renderStatement } from '../../src/exports/statementPdf.js';

export function parseCsv(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

export async function fetchStatementCsvRows(user, statement) {
  return parseCsv((await user.client.get(`/statements/${statement.id}/statement.csv`).expect(200)).text);
}

/** Embedded fonts store glyph IDs, so the text is read on its way into pdfkit, which must run in this thread. */
export async function fetchStatementPdfTexts(server, user, statement) {
  vi.spyOn(server.dependencies.pdfWorkers, 'renderPdf').mockImplementation((name, data) =>
    renderStatement(data),
  );
  const textSpy = vi.spyOn(PdfDocument.prototype, 'text');
  try {
    await user.client.get(`/statements/${statement.id}/statement.pdf`).expect(200);
    return textSpy.mock.calls.map(([text]) => text);
  } finally {
    vi.restoreAllMocks();
  }
}

/** The content of each file in the ZIP at `path`, by name. */
export async function fetchArchiveFiles(user, path) {
  const { body } = await user.client.get(path).responseType('blob').expect(200);
  const archive = await yauzl.fromBufferPromise(body);
  const files = {};
  for await (const entry of archive.eachEntry()) {
    files[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
  }
  return files;
}

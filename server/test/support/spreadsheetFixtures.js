import { buffer as readBuffer } from 'node:stream/consumers';
import writeExcelFile from 'write-excel-file/node';
import yazl from 'yazl';
import { postMultipart } from './jobFixtures.js';

function toCell(value) {
  return value instanceof Date ? { value, format: 'dd/mm/yyyy' } : value;
}

/** @param {Record<string, Array<Array<string | number | Date | null>>>} rowsBySheet */
export function buildWorkbook(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, rows]) => ({
    sheet,
    data: rows.map((row) => row.map(toCell)),
  }));
  return writeExcelFile(sheets).toBuffer();
}

/** An archive whose only entry is a worksheet with `content`. */
export function buildArchive(content) {
  const archive = new yazl.ZipFile();
  archive.addBuffer(Buffer.from(content), 'xl/worksheets/sheet1.xml');
  archive.end();
  return readBuffer(archive.outputStream);
}

export function postDriverImport(user, content, fields) {
  return postMultipart(user, '/driver-imports', { file: Buffer.from(content), ...fields });
}

export async function fetchImportRows(user, content, fields) {
  const { body } = await postDriverImport(user, content, fields).expect(200);
  return body.rows;
}

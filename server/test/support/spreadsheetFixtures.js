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

function packEntries(contentsByPath) {
  const archive = new yazl.ZipFile();
  for (const [path, content] of Object.entries(contentsByPath)) archive.addBuffer(Buffer.from(content), path);
  archive.end();
  return readBuffer(archive.outputStream);
}

/** An archive whose only entry is a worksheet with `content`. */
export function buildArchive(content) {
  return packEntries({ 'xl/worksheets/sheet1.xml': content });
}

/** A workbook with one sheet, for cells that `buildWorkbook` cannot write. */
export function buildWorkbookFromXml(sheetXml) {
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
  return packEntries({
    'xl/workbook.xml':
      '<workbook xmlns:r="r"><sheets><sheet name="Drivers" sheetId="1" r:id="rId1"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${type}" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/worksheets/sheet1.xml': sheetXml,
  });
}

export function postDriverImport(user, content, fields) {
  return postMultipart(user, '/driver-imports', { file: Buffer.from(content), ...fields });
}

export async function fetchImportRows(user, content, fields) {
  const { body } = await postDriverImport(user, content, fields).expect(200);
  return body.rows;
}

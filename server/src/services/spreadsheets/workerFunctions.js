// The functions that `spreadsheetWorker.callFunction` can call in its thread.
import { DRIVER_FIELDS, parseDriverRow } from '../../domain/accounts/driverImport.js';
import { ApiError } from '../../domain/errors.js';
import { TICKET_FILE_FIELDS, toTicketTable } from '../../domain/orders/ticketFile.js';
import { matchTickets } from '../../domain/orders/ticketMatching.js';
import { parseChosenColumns } from '../../domain/spreadsheets/headers.js';
import { readSpreadsheet } from './readSpreadsheet.js';

/** An error that crosses threads keeps only its message, so an ApiError is returned as data. */
async function captureApiError(callback) {
  try {
    return { result: await callback() };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { apiError: { status: error.status, body: error.toJSON() } };
  }
}

/** The result of `readSpreadsheet`, with the rows of `parseDriverRow`. */
export function readDriverList({ filePath, choices, country }) {
  return captureApiError(async () => {
    const table = await readSpreadsheet(filePath, DRIVER_FIELDS, choices);
    return { ...table, rows: table.rows.map((row) => parseDriverRow(row, country)) };
  });
}

/** The result of `readSpreadsheet`, with the rows that `matchTickets` takes. */
export function readTicketFile({ filePath, choices }) {
  return captureApiError(async () => {
    const table = await readSpreadsheet(filePath, TICKET_FILE_FIELDS, choices);
    return toTicketTable(table, parseChosenColumns(choices.columns));
  });
}

/** The contract's `TicketReconciliation` as JSON text, because copying and serialising it would block the main thread. */
export function renderReconciliation({ table, proofs }) {
  return { result: JSON.stringify({ ...table, rows: matchTickets(table.rows, proofs) }) };
}

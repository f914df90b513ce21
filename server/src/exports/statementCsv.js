import { setImmediate } from 'node:timers/promises';
import { createCsvTimeFormatter, renderCsv } from './csv.js';
import { formatEnumValue } from './recordText.js';

const CHUNK_ROW_COUNT = 500;
const COLUMNS = {
  statementRef: 'Statement',
  statementStatus: 'Status',
  transporterName: 'Transporter',
  jobRef: 'Reference',
  deliveredAt: 'Delivered at',
  orderRef: 'Order',
  customerName: 'Customer',
  customerRef: 'Customer reference',
  cargo: 'Cargo',
  loadingName: 'Loading site',
  offloadingName: 'Offloading site',
  vehicleReg: 'Vehicle',
  loadingTicketNo: 'Loading ticket',
  offloadingTicketNo: 'Offloading ticket',
  loadedWeightT: 'Loaded (t)',
  deliveredWeightT: 'Delivered (t)',
  paidWeightT: 'Paid (t)',
  currency: 'Currency',
  ratePerT: 'Rate a tonne',
  haulageAmount: 'Haulage amount',
  paidStandingMinutes: 'Standing time (min)',
  standingRatePerHour: 'Standing rate an hour',
  standingAmount: 'Standing amount',
  amount: 'Amount',
};

/** One row for each load and no totals row, so that the sum of a column is the statement's figure. */
export async function* streamStatementCsv({ statement, lines, timeZone }) {
  const formatTime = createCsvTimeFormatter(timeZone);
  const statementFields = {
    statementRef: statement.ref,
    statementStatus: formatEnumValue(statement.status),
    transporterName: statement.transporterName,
    currency: statement.currency,
  };
  for (let start = 0; start < lines.length; start += CHUNK_ROW_COUNT) {
    const rows = lines
      .slice(start, start + CHUNK_ROW_COUNT)
      .map((line) => ({ ...line, ...statementFields, deliveredAt: formatTime(line.deliveredAt) }));
    yield renderCsv(COLUMNS, rows, { hasHeader: start === 0 });
    // Other requests run between the chunks.
    await setImmediate();
  }
}

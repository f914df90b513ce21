import { createCsvTimeFormatter, streamCsv } from './csv.js';
import { formatEnumValue } from './recordText.js';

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
export function streamStatementCsv({ statement, lines, timeZone }) {
  const formatTime = createCsvTimeFormatter(timeZone);
  const statementFields = {
    statementRef: statement.ref,
    statementStatus: formatEnumValue(statement.status),
    transporterName: statement.transporterName,
    currency: statement.currency,
  };
  return streamCsv(COLUMNS, lines, (line) => ({
    ...line,
    ...statementFields,
    deliveredAt: formatTime(line.deliveredAt),
  }));
}

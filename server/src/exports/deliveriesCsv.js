import { stringify } from 'csv-stringify/sync';

const COLUMNS = {
  ref: 'Reference',
  localDeliveredAt: 'Delivered at',
  transporterName: 'Transporter',
  driverName: 'Driver',
  vehicleReg: 'Vehicle',
  trailerReg: 'Trailer',
  cargo: 'Cargo',
  loadingName: 'Loading site',
  loadingTown: 'Loading town',
  offloadingName: 'Offloading site',
  offloadingTown: 'Offloading town',
  loadedAt: 'Loaded at',
  plannedWeightT: 'Planned (t)',
  loadedWeightT: 'Loaded (t)',
  deliveredWeightT: 'Delivered (t)',
  shortfallT: 'Short (t)',
  isOnTime: 'On time',
  loadingMinutes: 'Time at loading (min)',
  offloadingMinutes: 'Time at offloading (min)',
  hasPendingProof: 'Unreviewed proof',
  hasRejectedProof: 'Rejected proof',
  loadingTicketNo: 'Loading ticket',
  offloadingTicketNo: 'Offloading ticket',
  receivedBy: 'Received by',
  isManuallyDelivered: 'Closed by office',
};

// Where the list separator is ";", Excel starts a cell after each ";" or line break, even inside these quotes.
const INNER_FORMULA_PATTERN = /[;\r\n](?="*[=+\-@])/g;

const CSV_OPTIONS = {
  columns: COLUMNS,
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[\r\n\t;]/,
  cast: {
    boolean: (value) => (value ? 'Yes' : 'No'),
    string: (value) => value.replace(INNER_FORMULA_PATTERN, (separator) => `${separator}'`),
  },
};

/** Yields one chunk a page, because compressing a chunk for each row is slow. An unknown value is an empty cell. */
export async function* renderDeliveriesCsv(pages) {
  let isFirstPage = true;
  for await (const rows of pages) {
    // Without a byte order mark, Excel does not read the file as UTF-8.
    yield stringify(rows, { ...CSV_OPTIONS, header: isFirstPage, bom: isFirstPage });
    isFirstPage = false;
  }
}

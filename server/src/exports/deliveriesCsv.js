import { pipeline } from 'node:stream';
import { stringify } from 'csv-stringify';

const COLUMNS = {
  ref: 'Reference',
  deliveredAt: 'Delivered at',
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
};

/** Returns a readable stream. An unknown value is an empty cell. */
export function renderDeliveriesCsv(rows) {
  const stringifier = stringify({
    columns: COLUMNS,
    header: true,
    // Without a byte order mark, Excel does not read the file as UTF-8.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[\r\n\t;]/,
    cast: { boolean: (value) => (value ? 'Yes' : 'No') },
  });
  // A failure destroys the returned stream, whose reader handles it.
  return pipeline(rows, stringifier, () => {});
}

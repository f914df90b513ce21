import { setImmediate } from 'node:timers/promises';
import { renderCsv } from './csv.js';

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
  orderRef: 'Order',
  customerName: 'Customer',
  customerRef: 'Customer reference',
  otherTicketNumbers: 'Other tickets',
};

/** Yields one chunk a page, because compressing a chunk for each row is slow. An unknown value is an empty cell. */
export async function* renderDeliveriesCsv(pages) {
  let isFirstPage = true;
  for await (const rows of pages) {
    // Lets the source send its query for the next page, which then runs while this one is rendered.
    await setImmediate();
    yield renderCsv(COLUMNS, rows, { hasHeader: isFirstPage });
    isFirstPage = false;
  }
}

import { Piscina } from 'piscina';

const WORKER_URL = new URL('../exports/deliveryRecord.js', import.meta.url).href;
const IDLE_TIMEOUT_MS = 60 * 1000;

/** pdfkit lays out text synchronously, which would delay every other request, so it runs in a worker thread. */
export function createRecordRenderer() {
  const pool = new Piscina({
    filename: WORKER_URL,
    name: 'renderDeliveryRecord',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  async function renderRecord(record) {
    return Buffer.from(await pool.run(record));
  }

  return { renderRecord, close: () => pool.destroy() };
}

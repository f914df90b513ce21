import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import yazl from 'yazl';
import { createCsvTimeFormatter, streamCsv } from './csv.js';
import { formatEnumValue } from './recordText.js';

const EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'application/pdf': 'pdf',
};
const SITE_FIELD_BY_TYPE = { weighbridge_bill: 'loading', offloading_receipt: 'offloading' };
// Once the central directory has 65,535 bytes, yazl counts a ZIP64 trailer in the total size without writing it.
// Fewer entries than this never reach that size, and with more the trailer is forced.
const MIN_ZIP64_ENTRY_COUNT = 400;
const READ_CHUNK_SIZE_BYTES = 256 * 1024;
const INDEX_COLUMNS = {
  fileName: 'File',
  jobRef: 'Reference',
  transporterName: 'Transporter',
  vehicleReg: 'Vehicle',
  type: 'Type',
  siteName: 'Site',
  ticketNo: 'Ticket',
  weightT: 'Weight (t)',
  createdAt: 'Captured at',
  review: 'Review',
  isCounted: 'Counted',
};

/** Adds names such as "J-000012-loading-0048213.jpg", which differ even on a file system that ignores letter case. */
function addFileNames(tickets) {
  const useCounts = new Map();
  return tickets.map((ticket) => {
    const ticketText = ticket.ticketNo?.replace(/[^a-z0-9]/gi, '').toUpperCase();
    const baseName = [ticket.jobRef, SITE_FIELD_BY_TYPE[ticket.type], ticketText].filter(Boolean).join('-');
    const useCount = (useCounts.get(baseName) ?? 0) + 1;
    useCounts.set(baseName, useCount);
    const suffix = useCount > 1 ? ` (${useCount})` : '';
    return { ...ticket, fileName: `${baseName}${suffix}.${EXTENSIONS[ticket.mime]}` };
  });
}

function renderIndex(tickets, timeZone) {
  const formatTime = createCsvTimeFormatter(timeZone);
  const chunks = streamCsv(INDEX_COLUMNS, tickets, (ticket) => ({
    ...ticket,
    fileName: ticket.filePath ? ticket.fileName : 'File missing on the server',
    type: formatEnumValue(ticket.type),
    review: formatEnumValue(ticket.review),
    createdAt: formatTime(ticket.createdAt),
  }));
  return buffer(chunks);
}

/**
 * Streams a ZIP with index.csv and each ticket that has a `filePath`, opening one file at a time. Nothing is
 * compressed, because photos and PDFs already are, so the size is known in advance.
 * @returns {Promise<{ content: import('node:stream').Readable, sizeBytes: number }>}
 */
export async function createTicketsArchive(tickets, timeZone, signal) {
  const namedTickets = addFileNames(tickets);
  const archive = new yazl.ZipFile();
  const failArchive = (error) => archive.outputStream.destroy(signal.aborted ? undefined : error);
  archive.on('error', failArchive);

  archive.addBuffer(await renderIndex(namedTickets, timeZone), 'index.csv', { compress: false });
  for (const { filePath, fileName, sizeBytes, createdAt } of namedTickets) {
    if (!filePath) continue;
    archive.addReadStreamLazy(fileName, { compress: false, size: sizeBytes, mtime: createdAt }, (callback) =>
      callback(
        null,
        createReadStream(filePath, { signal, highWaterMark: READ_CHUNK_SIZE_BYTES }).on('error', failArchive),
      ),
    );
  }
  const options = { forceZip64Format: tickets.length >= MIN_ZIP64_ENTRY_COUNT };
  const sizeBytes = await new Promise((resolve) => archive.end(options, resolve));
  return { content: archive.outputStream, sizeBytes };
}

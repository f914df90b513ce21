import { buffer } from 'node:stream/consumers';
import dayjs from 'dayjs';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';

const TARE_KG = 18_460;
const LINE_LENGTH = 20;

function formatRow(label, value) {
  return label + value.padStart(LINE_LENGTH - label.length);
}

export function getTicketNo(printedAt) {
  return String(dayjs(printedAt).unix()).slice(-7);
}

/** A JPEG of a printed weighbridge ticket lying on a seat. */
export function renderTicketImage({
  siteName = 'Weighbridge 2',
  vehicleReg = 'KX42RT MP',
  weightT = 34.18,
  printedAt = new Date(),
} = {}) {
  const netKg = Math.round(weightT * 1000);
  const lines = [
    siteName.split(',')[0].toUpperCase().slice(0, LINE_LENGTH),
    formatRow('TICKET', getTicketNo(printedAt)),
    formatRow('DATE', dayjs(printedAt).format('DD/MM/YY HH:mm')),
    formatRow('REG', vehicleReg),
    '-'.repeat(LINE_LENGTH),
    formatRow('GROSS', `${netKg + TARE_KG} kg`),
    formatRow('TARE', `${TARE_KG} kg`),
    formatRow('NET', `${netKg} kg`),
  ];
  const textElements = lines.map((line, index) => {
    const fontWeight = line.startsWith('NET') ? 'bold' : 'normal';
    return `<text x="312" y="${190 + index * 80}" font-weight="${fontWeight}">${line}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" xml:space="preserve">
    <linearGradient id="seat" x2="1" y2="1"><stop stop-color="#5B606C"/><stop offset="1" stop-color="#33363F"/></linearGradient>
    <rect width="1200" height="900" fill="url(#seat)"/>
    <g transform="rotate(-2 600 450)" font-family="DejaVu Sans Mono, Menlo, monospace" font-size="48" fill="#26272B">
      <rect x="260" y="90" width="680" height="730" fill="#FBFAF4"/>${textElements.join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** A one-page PDF with a heading and lines of text. */
export function renderSamplePdf(title = 'Offloading receipt', lines = ['Received in good order.']) {
  const document = new PdfDocument({ size: 'A5' });
  document.fontSize(20).text(title).moveDown().fontSize(12).text(lines.join('\n'), { lineGap: 8 }).end();
  return buffer(document);
}

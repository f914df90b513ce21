import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';

const FOOTNOTE = 'Sample document. Not valid for any purpose.';

/** A JPEG of a card lying on a desk. `fields` holds up to four `[label, value]` pairs. */
export function renderCardImage({ title, issuer, fields }) {
  const fieldElements = fields.map(
    ([label, value], index) => `
      <text x="150" y="${330 + index * 105}" font-size="24" fill="#5B606C">${label.toUpperCase()}</text>
      <text x="150" y="${374 + index * 105}" font-size="40" font-weight="bold">${value}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <rect width="1200" height="900" fill="#6B5644"/>
    <g transform="rotate(1 600 450)" font-family="DejaVu Sans, Helvetica, sans-serif" fill="#26272B">
      <rect x="100" y="100" width="1000" height="700" rx="12" fill="#F3F7F0"/>
      <rect x="100" y="100" width="1000" height="170" rx="12" fill="#1F5C45"/>
      <text x="150" y="180" font-size="54" font-weight="bold" fill="white">${title.toUpperCase()}</text>
      <text x="150" y="232" font-size="30" fill="white">${issuer}</text>
      ${fieldElements.join('')}
      <rect x="830" y="320" width="220" height="280" fill="#D5DDD3"/>
      <circle cx="940" cy="425" r="55" fill="#8C998D"/>
      <path d="M850 600v-20a90 85 0 0 1 180 0v20z" fill="#8C998D"/>
      <text x="150" y="770" font-size="22" fill="#5B606C">${FOOTNOTE}</text>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** A one-page PDF with a letterhead. `fields` holds up to six `[label, value]` pairs. */
export function renderCertificatePdf({ title, issuer, fields }) {
  const document = new PdfDocument({ size: 'A5', margin: 36 });
  document.rect(0, 0, document.page.width, 110).fill('#23406E');
  document.fillColor('white').font('Helvetica-Bold', 22).text(title);
  document.font('Helvetica', 13).text(issuer).moveDown(4);
  for (const [label, value] of fields) {
    document.fillColor('#5B606C').font('Helvetica', 10).text(label.toUpperCase(), { lineGap: 4 });
    document.fillColor('#26272B').font('Helvetica-Bold', 16).text(value).moveDown();
  }
  document.fillColor('#5B606C').font('Helvetica', 10).moveDown().text(FOOTNOTE).end();
  return buffer(document);
}

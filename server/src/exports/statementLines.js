import { summarizeLines } from '../domain/orders/statements.js';
import {
  COLORS,
  CONTENT_WIDTH,
  drawHeading,
  drawParagraphs,
  GAP,
  MARGIN,
  measureParagraphs,
  reserveSpace,
} from './pdfLayout.js';

const ROW_PADDING = 4;
const COLUMN_GAP = 5;
const SINGLE_LINE_HEIGHT = 10.5;
// Text of at most one character for each this many points fits on one line, so it need not be measured.
const MAX_CHARACTER_WIDTH = 6;
const TABLE_START_HEIGHT = 70;

const LINE_COLUMNS = [
  { label: 'DELIVERED', width: 60, isFixedLength: true },
  { label: 'JOB', width: 54, isFixedLength: true },
  { label: 'VEHICLE', width: 66 },
  { label: 'LOADING TICKET', width: 62 },
  { label: 'OFFLOADING TICKET', width: 62 },
  { label: 'TONNES', width: 53, align: 'right' },
  { label: 'RATE', width: 46, align: 'right' },
  { label: 'STANDING', width: 50, align: 'right' },
  { label: 'AMOUNT', width: 62, align: 'right' },
];
const SUBTOTAL_COLUMNS = [{ width: 257 }, { width: 100, align: 'right' }, { width: 158, align: 'right' }];

function measureTableRow(document, columns, cells) {
  const heights = cells.map((cell, index) => {
    const width = columns[index].width - COLUMN_GAP;
    const canWrap = !columns[index].isFixedLength && cell.text?.length * MAX_CHARACTER_WIDTH > width;
    return canWrap ? measureParagraphs(document, [cell], width) : SINGLE_LINE_HEIGHT;
  });
  return Math.max(...heights) + 2 * ROW_PADDING;
}

/**
 * Draws one row with a rule under it. When the row starts a page, `drawPageStart()` runs first.
 * @param {{ width: number, align?: 'right' }[]} columns
 */
export function drawTableRow(document, columns, cells, drawPageStart) {
  const height = measureTableRow(document, columns, cells);
  if (reserveSpace(document, height) === MARGIN) drawPageStart?.();

  const top = document.y;
  let left = MARGIN;
  for (const [index, { width, align }] of columns.entries()) {
    const x = align === 'right' ? left + COLUMN_GAP : left;
    drawParagraphs(document, [cells[index]], { x, y: top + ROW_PADDING, width: width - COLUMN_GAP, align });
    left += width;
  }
  document.rect(MARGIN, top + height, CONTENT_WIDTH, 0.5).fill(COLORS.border);
  document.y = top + height;
}

function drawColumnLabels(document) {
  drawTableRow(
    document,
    LINE_COLUMNS,
    LINE_COLUMNS.map(({ label }) => ({ text: label, variant: 'label' })),
  );
}

function describeLine(line, { formatDay, formatDecimal, formatWeight }) {
  const texts = [
    formatDay(line.deliveredAt),
    line.jobRef,
    line.vehicleReg,
    line.loadingTicketNo,
    line.offloadingTicketNo,
    formatWeight(line.paidWeightT),
    formatDecimal(line.ratePerT),
    line.paidStandingMinutes > 0 ? formatDecimal(line.standingAmount) : null,
    formatDecimal(line.amount),
  ];
  return texts.map((text) => ({ text, variant: 'caption', color: COLORS.text }));
}

function drawOrderLines(document, lines, statement, formatters) {
  const [{ orderRef, cargo, customerName, customerRef, loadingName, offloadingName, paidWeightBasis }] =
    lines;
  const details = [
    cargo,
    `${loadingName} to ${offloadingName}`,
    customerName,
    customerRef,
    `Paid on ${paidWeightBasis} weight`,
  ];
  drawHeading(document, `Order ${orderRef}`, TABLE_START_HEIGHT);
  drawParagraphs(document, [{ text: details.filter(Boolean).join(' · '), variant: 'caption' }], {
    x: MARGIN,
    y: document.y,
    width: CONTENT_WIDTH,
  });
  document.y += GAP / 2;

  drawColumnLabels(document);
  for (const line of lines) {
    drawTableRow(document, LINE_COLUMNS, describeLine(line, formatters), () => drawColumnLabels(document));
  }

  const { loadCount, paidWeightT, totalAmount } = summarizeLines(lines, statement.currency);
  const subtotalTexts = [
    `${orderRef}: ${loadCount} ${loadCount === 1 ? 'load' : 'loads'}`,
    formatters.formatWeight(paidWeightT),
    formatters.formatDecimal(totalAmount),
  ];
  drawTableRow(
    document,
    SUBTOTAL_COLUMNS,
    subtotalTexts.map((text) => ({ text, variant: 'strong' })),
  );
}

/** One table for each order, with its subtotal. */
export function drawStatementLines(document, { statement, lines }, formatters) {
  for (const orderRef of new Set(lines.map((line) => line.orderRef).sort())) {
    drawOrderLines(
      document,
      lines.filter((line) => line.orderRef === orderRef),
      statement,
      formatters,
    );
  }
}

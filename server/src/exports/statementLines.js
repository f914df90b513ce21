import { sumLines } from '../domain/orders/statements.js';
import { CONTENT_WIDTH, drawHeading, drawParagraphs, GAP, MARGIN } from './pdfLayout.js';
import { formatMinutes } from './recordText.js';
import { drawTable, drawTableRow } from './statementTable.js';
import { formatLoadCount } from './statementText.js';

const TABLE_START_HEIGHT = 70;

const LINE_COLUMNS = [
  { label: 'DELIVERED', width: 60 },
  { label: 'JOB', width: 54 },
  { label: 'VEHICLE', width: 66 },
  { label: 'LOADING TICKET', width: 62 },
  { label: 'OFFLOADING TICKET', width: 62 },
  { label: 'TONNES', width: 53, align: 'right' },
  { label: 'RATE', width: 46, align: 'right' },
  { label: 'STANDING', width: 50, align: 'right' },
  { label: 'AMOUNT', width: 62, align: 'right' },
];
const SUBTOTAL_COLUMNS = [{ width: 257 }, { width: 100, align: 'right' }, { width: 158, align: 'right' }];
const STANDING_COLUMNS = [
  { label: 'JOB', width: 115 },
  { label: 'AT LOADING', width: 100, align: 'right' },
  { label: 'AT OFFLOADING', width: 100, align: 'right' },
  { label: 'RATE AN HOUR', width: 100, align: 'right' },
  { label: 'INCLUDED ABOVE', width: 100, align: 'right' },
];

function describeLine(line, { formatDay, formatDecimal, formatWeight }) {
  return [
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

  drawTable(
    document,
    LINE_COLUMNS,
    lines.map((line) => describeLine(line, formatters)),
  );

  const { paidWeightT, totalAmount } = sumLines(lines, statement.currency);
  const subtotalTexts = [
    `${orderRef}: ${formatLoadCount(lines.length)}`,
    formatters.formatWeight(paidWeightT),
    formatters.formatDecimal(totalAmount),
  ];
  drawTableRow(document, SUBTOTAL_COLUMNS, subtotalTexts, { variant: 'strong' });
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

function describeStandingTime(minutes, isWaived) {
  if (minutes === 0) return null;
  return isWaived ? `${formatMinutes(minutes)}, waived` : formatMinutes(minutes);
}

export function drawStandingTimes(document, lines, { formatDecimal }) {
  const rows = lines
    .filter((line) => line.loadingStandingMinutes + line.offloadingStandingMinutes > 0)
    .map((line) => [
      line.jobRef,
      describeStandingTime(line.loadingStandingMinutes, line.isLoadingStandingWaived),
      describeStandingTime(line.offloadingStandingMinutes, line.isOffloadingStandingWaived),
      formatDecimal(line.standingRatePerHour),
      formatDecimal(line.standingAmount),
    ]);
  if (rows.length === 0) return;

  drawHeading(document, 'Standing time beyond the free time', TABLE_START_HEIGHT);
  drawTable(document, STANDING_COLUMNS, rows);
}

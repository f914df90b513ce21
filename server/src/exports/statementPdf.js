import { buffer } from 'node:stream/consumers';
import {
  COLORS,
  CONTENT_WIDTH,
  createPdfDocument,
  drawCards,
  drawFooters,
  drawHeading,
  drawParagraphs,
  GAP,
  MARGIN,
  reserveSpace,
} from './pdfLayout.js';
import { formatMinutes } from './recordText.js';
import { drawStandingTimes, drawStatementLines } from './statementLines.js';
import { drawTable } from './statementTable.js';
import { createStatementFormatters, formatLoadCount } from './statementText.js';
import { drawTitleBand } from './titleBand.js';

const TABLE_START_HEIGHT = 40;
const NOTE_HEIGHT = 40;

function drawParties(document, statement, { formatDate, formatDay }) {
  const { transporterName, transporterRegistrationNo, organisationName, closedByName, closedAt } = statement;
  drawCards(document, [
    [
      { text: 'PAYABLE TO', variant: 'label' },
      { text: transporterName, variant: 'strong' },
      {
        text: transporterRegistrationNo && `Registration no. ${transporterRegistrationNo}`,
        variant: 'caption',
      },
    ],
    [
      { text: 'PAYABLE BY', variant: 'label' },
      { text: organisationName, variant: 'strong' },
      { text: `Closed by ${closedByName} on ${formatDay(closedAt)}`, variant: 'caption' },
    ],
    [
      { text: 'LOADS DELIVERED UP TO', variant: 'label' },
      { text: formatDate(statement.endDate), variant: 'strong' },
      { text: formatLoadCount(statement.loadCount), variant: 'caption' },
    ],
  ]);
}

function drawVoidNotice(document, { voidedAt, voidedByName, voidReason }, { formatDay }) {
  const paragraphs = [
    {
      text: `Void: do not pay. Voided by ${voidedByName} on ${formatDay(voidedAt)}.`,
      variant: 'strong',
      color: COLORS.error,
    },
    { text: voidReason },
  ];
  drawCards(document, [paragraphs], COLORS.warningBackground);
}

function describeCharge({ kind, rate, weightT, minutes, amount }, { formatDecimal, formatWeight }) {
  return kind === 'haulage'
    ? ['Haulage', `${formatWeight(weightT)} t`, `${formatDecimal(rate)} a tonne`, formatDecimal(amount)]
    : ['Standing time', formatMinutes(minutes), `${formatDecimal(rate)} an hour`, formatDecimal(amount)];
}

function drawCharges(document, statement, formatters) {
  const columns = [
    { label: 'CHARGE', width: 185 },
    { label: 'QUANTITY', width: 110, align: 'right' },
    { label: 'RATE', width: 110, align: 'right' },
    { label: `AMOUNT (${statement.currency})`, width: 110, align: 'right' },
  ];
  const rows = statement.charges.map((charge) => describeCharge(charge, formatters));
  drawHeading(document, 'Summary', TABLE_START_HEIGHT);
  drawTable(document, columns, rows, 'body');

  document.y += GAP;
  const total = [
    { text: 'TOTAL TO PAY, BEFORE TAX', variant: 'label' },
    { text: formatters.formatMoney(statement.totalAmount), variant: 'title' },
  ];
  drawCards(document, [total], COLORS.infoBackground);
  const note =
    'The amount of each load is rounded half up, and every total is the sum of its loads. This is not a tax invoice.';
  drawParagraphs(document, [{ text: note, variant: 'caption' }], {
    x: MARGIN,
    y: reserveSpace(document, NOTE_HEIGHT),
    width: CONTENT_WIDTH,
  });
}

/**
 * Runs in a worker thread.
 * @param {{ statement: object, lines: object[], timeZone: string }} data The contract's `Statement` and its lines.
 * @returns {Promise<Buffer>} A PDF.
 */
export function renderStatement(data) {
  const { statement, lines, timeZone } = data;
  const formatters = createStatementFormatters(statement, timeZone);
  const isVoid = statement.status === 'void';
  const document = createPdfDocument(`Statement ${statement.ref}`, { compress: true });

  drawTitleBand(document, {
    organisationName: statement.organisationName,
    label: 'HAULAGE STATEMENT',
    reference: statement.ref,
    statusText: isVoid ? 'Void' : formatters.formatMoney(statement.totalAmount),
    statusDetail: formatters.formatDay(statement.voidedAt ?? statement.closedAt),
  });
  if (isVoid) drawVoidNotice(document, statement, formatters);
  drawParties(document, statement, formatters);
  drawCharges(document, statement, formatters);
  drawStatementLines(document, data, formatters);
  drawStandingTimes(document, lines, formatters);
  drawFooters(
    document,
    `${statement.ref}${isVoid ? ' (void)' : ''} · Amounts in ${statement.currency} · Dates in ${timeZone}`,
  );

  document.end();
  return buffer(document);
}

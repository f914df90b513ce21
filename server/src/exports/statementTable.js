import {
  COLORS,
  CONTENT_WIDTH,
  drawParagraphs,
  MARGIN,
  measureParagraphs,
  reserveSpace,
} from './pdfLayout.js';

const ROW_PADDING = 4;
const COLUMN_GAP = 5;
const LINE_HEIGHT = 10.5;
const PRINTABLE_ASCII_PATTERN = /^[ -~]+$/;
// Shaping a word in an embedded font takes 0.3 ms, and a large statement has tens of thousands. A standard font
// needs no shaping, but prints only Latin text. This one's digits have one width, so amounts align.
const STANDARD_FONT = { name: 'Helvetica', size: 8.5 };
// The baseline of a caption in the embedded font, as pdfkit's `baseline` option.
const STANDARD_FONT_BASELINE = -8.2;

/**
 * @typedef {{ label?: string, width: number, align?: 'right' }} Column
 * @typedef {{ height: number, draw: (x: number, y: number) => void }} Cell
 */

/**
 * A right-aligned cell holds a figure, which shrinks to fit because a line break would split its digits.
 * @returns {Cell}
 */
function layOutStandardCell(document, text, { width, align }) {
  const textWidth = document.font(STANDARD_FONT.name, STANDARD_FONT.size).widthOfString(text);

  function drawText(x, y, fontSize, options) {
    document.font(STANDARD_FONT.name, fontSize);
    document.text(text, x, y, { baseline: STANDARD_FONT_BASELINE, ...options });
  }

  if (textWidth > width && align !== 'right') {
    return {
      height: document.heightOfString(text, { width }),
      draw: (x, y) => drawText(x, y, STANDARD_FONT.size, { width }),
    };
  }
  const fontSize = STANDARD_FONT.size * Math.min(1, width / textWidth);
  const offset = align === 'right' ? Math.max(0, width - textWidth) : 0;
  // pdfkit's line wrapper costs more than drawing the text.
  return { height: LINE_HEIGHT, draw: (x, y) => drawText(x + offset, y, fontSize, { lineBreak: false }) };
}

/** @returns {Cell} */
function layOutCell(document, column, text, variant) {
  const box = { width: column.width - COLUMN_GAP, align: column.align };
  if (!variant && PRINTABLE_ASCII_PATTERN.test(text)) return layOutStandardCell(document, text, box);

  const paragraphs = [variant ? { text, variant } : { text, variant: 'caption', color: COLORS.text }];
  return {
    height: measureParagraphs(document, paragraphs, box.width),
    draw: (x, y) => drawParagraphs(document, paragraphs, { x, y, ...box }),
  };
}

/**
 * Draws one row with a rule under it.
 * @param {Column[]} columns
 * @param {(string | null)[]} texts
 * @param {{ variant?: string, onPageStart?: () => void }} [options] `onPageStart` runs before a row that starts a page.
 */
export function drawTableRow(document, columns, texts, { variant, onPageStart } = {}) {
  const cells = columns.map((column, index) => layOutCell(document, column, texts[index] ?? '', variant));
  const height = Math.max(LINE_HEIGHT, ...cells.map((cell) => cell.height)) + 2 * ROW_PADDING;
  if (reserveSpace(document, height) === MARGIN) onPageStart?.();

  const top = document.y;
  let left = MARGIN;
  document.fillColor(COLORS.text);
  for (const [index, { width, align }] of columns.entries()) {
    cells[index].draw(align === 'right' ? left + COLUMN_GAP : left, top + ROW_PADDING);
    left += width;
  }
  document.rect(MARGIN, top + height, CONTENT_WIDTH, 0.5).fill(COLORS.border);
  document.y = top + height;
}

/**
 * Draws `rows` under the labels of `columns`, which are repeated on each page.
 * @param {Column[]} columns
 * @param {(string | null)[][]} rows
 */
export function drawTable(document, columns, rows, variant) {
  const labels = columns.map(({ label }) => label);
  const drawLabels = () => drawTableRow(document, columns, labels, { variant: 'label' });
  drawLabels();
  for (const texts of rows) drawTableRow(document, columns, texts, { variant, onPageStart: drawLabels });
}

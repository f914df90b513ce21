import PdfDocument from 'pdfkit';
import { normalizeLine } from '../domain/text.js';
import { isMixedText, registerFonts, selectFontName, transliterateMissingGlyphs } from './pdfFonts.js';
import { drawMixedLines, layOutMixedText, measureMixedLines } from './pdfMixedText.js';

export const COLORS = {
  text: '#171C30',
  textMuted: '#555E74',
  background: '#F3F3F6',
  border: '#E2E6EF',
  primary: '#2F58EE',
  primaryDark: '#213EA7',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#E6EBFF',
  accent: '#F0AA48',
  infoBackground: '#EAEEFD',
  success: '#17652E',
  warning: '#8A4B00',
  warningBackground: '#FDF3E0',
  error: '#B02330',
};

// Lengths are in points, on A4.
export const MARGIN = 40;
export const CONTENT_WIDTH = 515;
export const GAP = 10;
export const CORNER_RADIUS = 8;
const BOTTOM_MARGIN = 56;
const CARD_PADDING = 11;
const ROW_PADDING = 4;
const PARAGRAPH_GAP = 2;
const HEADING_HEIGHT = 36;

const TEXT_VARIANTS = {
  title: { size: 24, weight: 'bold', color: COLORS.text },
  figure: { size: 15, weight: 'bold', color: COLORS.text },
  heading: { size: 12, weight: 'bold', color: COLORS.primaryDark },
  strong: { size: 9.5, weight: 'bold', color: COLORS.text },
  body: { size: 9.5, weight: 'regular', color: COLORS.text },
  caption: { size: 8.5, weight: 'regular', color: COLORS.textMuted },
  label: { size: 7.5, weight: 'bold', color: COLORS.textMuted },
};

/** @typedef {{ text: string | null, variant?: keyof TEXT_VARIANTS, color?: string }} Paragraph */

export function createPdfDocument(title, { compress = false } = {}) {
  const document = new PdfDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: BOTTOM_MARGIN },
    info: { Title: title, Creator: 'Haulnote' },
    bufferPages: true,
    // pdfkit compresses synchronously, which gains nothing for images and attachments.
    compress,
  });
  registerFonts(document);
  return document;
}

/**
 * Sets the paragraph's style on `document`. Returns its `text` as the font can print it or, for a paragraph that
 * pdfkit cannot lay out, its `mixedLines`.
 */
function prepareParagraph(document, { text, variant = 'body', color }, width = CONTENT_WIDTH) {
  const style = TEXT_VARIANTS[variant];
  const line = normalizeLine(text).normalize();
  document.fontSize(style.size).fillColor(color ?? style.color);
  if (isMixedText(line)) return { mixedLines: layOutMixedText(document, line, style, width) };

  const fontName = selectFontName(line, style.weight);
  document.font(fontName);
  return { text: transliterateMissingGlyphs(line, fontName) };
}

function measureParagraph(document, paragraph, width) {
  const { text, mixedLines } = prepareParagraph(document, paragraph, width);
  return mixedLines ? measureMixedLines(mixedLines) : document.heightOfString(text, { width });
}

export function measureParagraphs(document, paragraphs, width) {
  return paragraphs
    .filter((paragraph) => paragraph.text)
    .map((paragraph) => measureParagraph(document, paragraph, width))
    .reduce((total, height) => total + height + PARAGRAPH_GAP, -PARAGRAPH_GAP);
}

/**
 * Stacks the paragraphs that have text. Line breaks become spaces, so that no paragraph exceeds a page.
 * @param {Paragraph[]} paragraphs
 */
export function drawParagraphs(document, paragraphs, { x, y, ...textOptions }) {
  document.y = y;
  for (const paragraph of paragraphs) {
    if (!paragraph.text) continue;
    const { text, mixedLines } = prepareParagraph(document, paragraph, textOptions.width);
    if (mixedLines) drawMixedLines(document, mixedLines, { x, ...textOptions });
    else document.text(text, x, document.y, textOptions);
    document.y += PARAGRAPH_GAP;
  }
}

/** Starts a new page unless `height` fits on this one. Returns the top of the reserved space. */
export function reserveSpace(document, height) {
  if (document.y + height > document.page.maxY()) document.addPage();
  return document.y;
}

/** `contentHeight` is the space that must follow the heading on its page. */
export function drawHeading(document, text, contentHeight) {
  const top = reserveSpace(document, HEADING_HEIGHT + contentHeight);
  drawParagraphs(document, [{ text, variant: 'heading' }], { x: MARGIN, y: top + HEADING_HEIGHT / 2 });
  document.y = top + HEADING_HEIGHT;
}

/** Draws one row of equal cards. @param {Paragraph[][]} cards */
export function drawCards(document, cards, fillColor = COLORS.background) {
  const cardWidth = (CONTENT_WIDTH - GAP * (cards.length - 1)) / cards.length;
  const width = cardWidth - 2 * CARD_PADDING;
  const height =
    Math.max(...cards.map((card) => measureParagraphs(document, card, width))) + 2 * CARD_PADDING;
  const top = reserveSpace(document, height);

  for (const [index, card] of cards.entries()) {
    const left = MARGIN + index * (cardWidth + GAP);
    document.roundedRect(left, top, cardWidth, height, CORNER_RADIUS).fill(fillColor);
    drawParagraphs(document, card, { x: left + CARD_PADDING, y: top + CARD_PADDING, width });
  }
  document.y = top + height + GAP;
}

export function measureRow(document, columnWidths, cells) {
  const cellHeights = cells.map((cell, index) =>
    measureParagraphs(document, cell, columnWidths[index] - GAP),
  );
  return Math.max(...cellHeights) + 2 * ROW_PADDING;
}

/** Draws one table row with a rule under it. @param {Paragraph[][]} cells */
export function drawRow(document, columnWidths, cells) {
  const height = measureRow(document, columnWidths, cells);
  const top = reserveSpace(document, height);

  let left = MARGIN;
  for (const [index, cell] of cells.entries()) {
    drawParagraphs(document, cell, { x: left, y: top + ROW_PADDING, width: columnWidths[index] - GAP });
    left += columnWidths[index];
  }
  document.rect(MARGIN, top + height, CONTENT_WIDTH, 0.5).fill(COLORS.border);
  document.y = top + height;
}

/** Writes `text` and the page number at the foot of every page. */
export function drawFooters(document, text) {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const page = document.switchToPage(pageIndex);
    // Text inside the bottom margin would start a new page.
    page.margins = { ...page.margins, bottom: 0 };
    const box = { x: MARGIN, y: page.height - MARGIN, width: CONTENT_WIDTH };
    const pageNumber = `Page ${pageIndex + 1} of ${pageCount}`;
    drawParagraphs(document, [{ text, variant: 'caption' }], box);
    drawParagraphs(document, [{ text: pageNumber, variant: 'caption' }], { ...box, align: 'right' });
  }
}

import { COLORS, CONTENT_WIDTH, drawParagraphs, GAP, MARGIN } from './pdfLayout.js';

const HEADER_HEIGHT = 124;
const LOGO_SCALE = 0.375;

function drawLogo(document, x, y) {
  document.save().translate(x, y).scale(LOGO_SCALE).lineCap('round');
  document.roundedRect(0, 0, 64, 64, 17).fill(COLORS.onPrimary);
  document.path('M21 15v34M21 40a11 11 0 0 1 22 0v9').lineWidth(12).stroke(COLORS.primaryDark);
  document.path('M21 15v34').lineWidth(2.4).dash(4, { space: 6 }).stroke(COLORS.accent);
  document.circle(43, 48.5, 2.6).fill(COLORS.accent);
  document.restore();
}

/** The blue band at the top of a document's first page. */
export function drawTitleBand(document, { organisationName, label, reference, statusText, statusDetail }) {
  const gradient = document
    .linearGradient(0, 0, 0, HEADER_HEIGHT)
    .stop(0, COLORS.primaryDark)
    .stop(1, COLORS.primary);
  document.rect(0, 0, document.page.width, HEADER_HEIGHT).fill(gradient);
  drawLogo(document, MARGIN, 24);

  const product = [{ text: 'Haulnote', variant: 'heading', color: COLORS.onPrimary }];
  const organisation = [{ text: organisationName, color: COLORS.onPrimaryMuted }];
  const title = [
    { text: label, variant: 'label', color: COLORS.onPrimaryMuted },
    { text: reference, variant: 'title', color: COLORS.onPrimary },
  ];
  const status = [
    { text: statusText, variant: 'figure', color: COLORS.onPrimary },
    { text: statusDetail, color: COLORS.onPrimaryMuted },
  ];
  const rightColumn = { x: MARGIN + CONTENT_WIDTH / 4, width: (CONTENT_WIDTH * 3) / 4, align: 'right' };
  drawParagraphs(document, product, { x: MARGIN + 32, y: 29 });
  drawParagraphs(document, organisation, { ...rightColumn, y: 30 });
  drawParagraphs(document, title, { x: MARGIN, y: 68 });
  drawParagraphs(document, status, { ...rightColumn, y: 72 });
  document.y = HEADER_HEIGHT + 2 * GAP;
}

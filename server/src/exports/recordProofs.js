import {
  COLORS,
  CONTENT_WIDTH,
  CORNER_RADIUS,
  drawHeading,
  drawParagraphs,
  drawRow,
  GAP,
  MARGIN,
  measureParagraphs,
  reserveSpace,
} from './pdfLayout.js';
import {
  formatCoordinates,
  formatEnumValue,
  formatInstant,
  formatLocation,
  formatTonnes,
} from './recordText.js';

const FRAME_WIDTH = 335;
const FRAME_HEIGHT = 325;
const DETAILS_WIDTH = CONTENT_WIDTH - FRAME_WIDTH;
const REVIEW_COLORS = { pending: COLORS.warning, accepted: COLORS.success, rejected: COLORS.error };

function describeReview({ review, reviewedByName }) {
  return review === 'pending' ? 'Not reviewed yet' : `${formatEnumValue(review)} by ${reviewedByName}`;
}

function describeWeightEdit({ weightEditedByName, originalWeightT }) {
  if (weightEditedByName === null) return null;
  if (originalWeightT === null) return `Weight added by ${weightEditedByName}`;
  return `Corrected from ${formatTonnes(originalWeightT)} by ${weightEditedByName}`;
}

function describeProof(proof, timeZone) {
  return [
    { text: formatEnumValue(proof.type), variant: 'strong' },
    { text: proof.weightT && formatTonnes(proof.weightT), variant: 'figure', color: COLORS.primaryDark },
    { text: proof.isCounted ? 'This weight counts' : null, variant: 'caption' },
    {
      text: proof.isFromPreviousTransporter ? 'From an earlier company. It does not count.' : null,
      variant: 'caption',
      color: COLORS.warning,
    },
    { text: describeWeightEdit(proof), variant: 'caption' },
    { text: proof.ticketNo && `Ticket ${proof.ticketNo}` },
    { text: proof.receivedBy && `Received by ${proof.receivedBy}` },
    { text: formatInstant(proof.createdAt, timeZone) },
    { text: formatLocation(proof), variant: 'caption' },
    { text: formatCoordinates(proof), variant: 'caption' },
    { text: `${proof.isHandedIn ? 'Handed in' : 'Uploaded'} by ${proof.uploadedByName}`, variant: 'caption' },
    { text: proof.note && `Note: ${proof.note}`, variant: 'caption' },
    { text: describeReview(proof), variant: 'strong', color: REVIEW_COLORS[proof.review] },
    { text: proof.rejectReason, variant: 'caption', color: COLORS.error },
  ];
}

function drawImageProof(document, details, image) {
  const detailsWidth = DETAILS_WIDTH - GAP;
  const height = Math.max(FRAME_HEIGHT, measureParagraphs(document, details, detailsWidth));
  const top = reserveSpace(document, height + GAP) + GAP;
  const frameLeft = MARGIN + DETAILS_WIDTH;

  drawParagraphs(document, details, { x: MARGIN, y: top, width: detailsWidth });
  document.roundedRect(frameLeft, top, FRAME_WIDTH, FRAME_HEIGHT, CORNER_RADIUS).fill(COLORS.background);
  document.image(image, frameLeft + GAP, top + GAP, {
    fit: [FRAME_WIDTH - 2 * GAP, FRAME_HEIGHT - 2 * GAP],
    align: 'center',
    valign: 'center',
  });
  document.y = top + height + GAP;
}

function describePages({ firstPageNumber, printedPageCount, pageCount }) {
  const lastPageNumber = firstPageNumber + printedPageCount - 1;
  const range =
    printedPageCount === 1 ? `page ${firstPageNumber}` : `pages ${firstPageNumber} to ${lastPageNumber}`;
  const extent =
    printedPageCount < pageCount ? ` These are the first ${printedPageCount} of its ${pageCount} pages.` : '';
  return `Printed after this record, as ${range} of the appendix.${extent}`;
}

function listFileNotes({ isMissing, pages, attachment }) {
  if (isMissing) return ['This file is missing from the server.'];
  if (!pages && !attachment) return ['This file does not fit in the record. Open it in Haulnote.'];
  return [
    pages && describePages(pages),
    attachment && 'The original is in the attachments list of your PDF reader.',
  ];
}

function drawFileProof(document, details, proofFile, { name, type }) {
  if (proofFile.attachment) document.file(proofFile.attachment, { name, type });
  const title = { text: name, variant: 'strong', color: proofFile.isMissing ? COLORS.error : COLORS.primary };
  const notes = listFileNotes(proofFile).map((text) => ({ text, variant: 'caption' }));
  drawRow(document, [DETAILS_WIDTH, FRAME_WIDTH], [details, [title, ...notes]]);
}

export function drawProofs(document, { job, proofFiles, timeZone }) {
  if (job.proofs.length === 0) return;
  drawHeading(document, 'Proof', FRAME_HEIGHT + GAP);

  for (const [index, proof] of job.proofs.entries()) {
    const details = describeProof(proof, timeZone);
    const proofFile = proofFiles[index];
    if (proofFile.image) {
      drawImageProof(document, details, Buffer.from(proofFile.image));
    } else {
      const name = `${job.ref}-proof-${index + 1}.${proof.mime.split('/')[1]}`;
      drawFileProof(document, details, proofFile, { name, type: proof.mime });
    }
  }
}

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
import { formatCoordinates, formatEnumValue, formatInstant, formatTonnes } from './recordText.js';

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
    { text: describeWeightEdit(proof), variant: 'caption' },
    { text: proof.ticketNo && `Ticket ${proof.ticketNo}` },
    { text: proof.receivedBy && `Received by ${proof.receivedBy}` },
    { text: formatInstant(proof.createdAt, timeZone) },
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

function drawAttachedProof(document, details, { filePath, name, type }) {
  document.file(filePath, { name, type });
  drawRow(
    document,
    [DETAILS_WIDTH, FRAME_WIDTH],
    [
      details,
      [
        { text: name, variant: 'strong', color: COLORS.primary },
        {
          text: 'This file is attached. Open it from the attachments list of your PDF reader.',
          variant: 'caption',
        },
      ],
    ],
  );
}

export function drawProofs(document, { job, proofFiles, timeZone }) {
  if (job.proofs.length === 0) return;
  drawHeading(document, 'Proof', FRAME_HEIGHT + GAP);

  for (const [index, proof] of job.proofs.entries()) {
    const details = describeProof(proof, timeZone);
    const { image, filePath } = proofFiles[index];
    if (image) {
      drawImageProof(document, details, Buffer.from(image));
    } else {
      drawAttachedProof(document, details, {
        filePath,
        name: `${job.ref}-proof-${index + 1}.${proof.mime.split('/')[1]}`,
        type: proof.mime,
      });
    }
  }
}

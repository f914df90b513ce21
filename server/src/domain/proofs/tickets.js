import { normalizeLine, toSearchKey } from '../text.js';
import { listValidProofs } from './summary.js';

export const DUPLICATE_TICKET_PERIOD_DAYS = 90;
export const DUPLICATE_TICKET_RADIUS_KM = 2;

/** Removes letter case, spaces, punctuation and leading zeros: "WB-0048213" becomes "wb48213". Null when empty. */
export function toTicketKey(ticketNo) {
  return toSearchKey(ticketNo).replace(/(?<!\d)0+(?=\d)/g, '') || null;
}

/** The columns that store `ticketNo`, which may be blank. `ticketSetAt` is kept when only the spelling changes. */
export function getTicketFields(ticketNo, currentTime, previousTicketKey = null) {
  const text = normalizeLine(ticketNo ?? '');
  const ticketKey = toTicketKey(text);
  return {
    ticketNo: text || null,
    ticketKey,
    ...(ticketKey !== previousTicketKey && { ticketSetAt: currentTime }),
  };
}

/** The distinct ticket numbers of `proofs`, each in its first spelling. */
function listTicketNumbers(proofs) {
  return proofs
    .filter(
      ({ ticketKey }, index) =>
        ticketKey && proofs.findIndex((proof) => proof.ticketKey === ticketKey) === index,
    )
    .map(({ ticketNo }) => ticketNo);
}

/** A load's ticket numbers and receiver. `proofs` has the counted ones first, then the others from the newest. */
export function summarizeTickets(proofs) {
  const receipts = listValidProofs(proofs, 'offloading_receipt');
  const [loadingTicketNo, ...otherBillNumbers] = listTicketNumbers(
    listValidProofs(proofs, 'weighbridge_bill'),
  );
  const [offloadingTicketNo, ...otherReceiptNumbers] = listTicketNumbers(receipts);
  return {
    loadingTicketNo,
    offloadingTicketNo,
    otherTicketNumbers: [...otherBillNumbers, ...otherReceiptNumbers].join(', '),
    receivedBy: receipts.find(({ receivedBy }) => receivedBy)?.receivedBy,
  };
}

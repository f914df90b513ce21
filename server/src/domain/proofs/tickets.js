import { normalizeLine, toSearchKey } from '../text.js';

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

import { toSearchKey } from '../text.js';

/** Names that differ only in letter case, accents, spaces or punctuation name one transporter. */
export function getTransporterKey(name) {
  return toSearchKey(name) || name;
}

export function indexTransportersByKey(transporters) {
  return new Map(transporters.map((transporter) => [getTransporterKey(transporter.name), transporter]));
}

import { i18n } from '../i18n';
import { formatDate } from '../utils/dates';
import { joinDetails, preventLineBreaks, toSearchKey } from '../utils/text';

export const DOCUMENT_SCOPES = ['job', 'company', 'driver'];

/** The types that the upload form offers. The API takes any text as a type. */
const DOCUMENT_TYPE_ICONS = {
  Permit: 'id-card-outline',
  Licence: 'card-outline',
  Medical: 'medkit-outline',
  Insurance: 'shield-checkmark-outline',
  Certificate: 'ribbon-outline',
  Order: 'clipboard-outline',
  Other: 'document-text-outline',
};

export const OFFERED_DOCUMENT_TYPES = Object.keys(DOCUMENT_TYPE_ICONS);

export function getDocumentIcon({ type }) {
  return DOCUMENT_TYPE_ICONS[OFFERED_DOCUMENT_TYPES.includes(type) ? type : 'Other'];
}

/** The job reference, transporter or driver that a document belongs to. */
export function getDocumentOwnerName(document) {
  return document.jobRef ?? document.transporterName ?? document.driverName;
}

function formatValidity(expiresOn, daysUntilExpiry) {
  if (!expiresOn) return i18n.t('documents.expiry.none');
  return i18n.t(daysUntilExpiry < 0 ? 'documents.expiry.ended' : 'documents.expiry.until', {
    date: preventLineBreaks(formatDate(expiresOn)),
  });
}

/** A type that the upload form does not offer is returned verbatim. */
export function formatDocumentType(type) {
  return OFFERED_DOCUMENT_TYPES.includes(type) ? i18n.t(`documents.type.${type}`) : type;
}

/** "Permit · KX42RT MP · until 29 Jan 2027" */
export function formatTypeAndValidity({ type, vehicleReg, expiresOn }, daysUntilExpiry) {
  return joinDetails(
    formatDocumentType(type),
    vehicleReg && preventLineBreaks(vehicleReg),
    formatValidity(expiresOn, daysUntilExpiry),
  );
}

/** The registrations of a vehicle and its trailer that are not blank. */
export function listRegistrations(vehicle) {
  return [vehicle?.vehicleReg, vehicle?.trailerReg].filter(
    (registration) => registration && toSearchKey(registration),
  );
}

export function listRegistrationKeys(vehicles) {
  return vehicles.flatMap(listRegistrations).map(toSearchKey);
}

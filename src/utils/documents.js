import { DOCUMENT_TYPE_ICONS, OFFERED_DOCUMENT_TYPES } from '../constants/documents';
import { i18n } from '../i18n';
import { formatDate } from './dates';
import { joinDetails, preventLineBreaks } from './text';

export function getDocumentIcon({ type }) {
  return DOCUMENT_TYPE_ICONS[OFFERED_DOCUMENT_TYPES.includes(type) ? type : 'Other'];
}

/** The job reference, company or driver that a document belongs to. */
export function getDocumentOwnerName(document) {
  return document.jobRef ?? document.transporterName ?? document.driverName;
}

function formatValidity(expiresOn, daysUntilExpiry) {
  if (!expiresOn) return i18n.t('documents.expiry.none');
  return i18n.t(daysUntilExpiry < 0 ? 'documents.expiry.ended' : 'documents.expiry.until', {
    date: preventLineBreaks(formatDate(expiresOn)),
  });
}

/** "Permit · until 29 Jan 2027" */
export function formatTypeAndValidity({ type, expiresOn }, daysUntilExpiry) {
  const typeName = OFFERED_DOCUMENT_TYPES.includes(type) ? i18n.t(`documents.type.${type}`) : type;
  return joinDetails(typeName, formatValidity(expiresOn, daysUntilExpiry));
}

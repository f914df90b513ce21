export const DOCUMENT_SCOPES = ['job', 'company', 'driver'];

/** The types that the upload form offers. The API takes any text as a type. */
export const DOCUMENT_TYPE_ICONS = {
  Permit: 'id-card-outline',
  Licence: 'card-outline',
  Medical: 'medkit-outline',
  Insurance: 'shield-checkmark-outline',
  Certificate: 'ribbon-outline',
  Order: 'clipboard-outline',
  Other: 'document-text-outline',
};

export const OFFERED_DOCUMENT_TYPES = Object.keys(DOCUMENT_TYPE_ICONS);

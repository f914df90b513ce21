import { i18n } from '../i18n';

// The names that the server stores for deleted users.
const TEXT_KEYS_BY_NAME = new Map([
  ['Former driver', 'people.formerDriver'],
  ['Former staff member', 'people.formerStaffMember'],
]);

function isNameField(field) {
  return field === 'name' || field.endsWith('Name');
}

/** Translates deleted users' names in place, at any depth of the response body `data`. */
export function translateAnonymousNames(data) {
  if (typeof data !== 'object' || data === null) return;

  for (const field of Object.keys(data)) {
    const textKey = TEXT_KEYS_BY_NAME.get(data[field]);
    if (textKey && isNameField(field)) data[field] = i18n.t(textKey);
    else translateAnonymousNames(data[field]);
  }
}

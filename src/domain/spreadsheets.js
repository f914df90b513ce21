import { i18n } from '../i18n';
import { getErrorText } from '../utils/errors';

export const MAX_SPREADSHEET_SIZE_BYTES = 5 * 1024 * 1024;

/** Why a whole file was refused. */
export function getSpreadsheetErrorText(error) {
  const key = `spreadsheets.fileErrors.${error.code}`;
  if (!i18n.exists(key)) return getErrorText(error);
  return i18n.t(key, { rowNumber: error.fieldErrors[0]?.path.replace('rows.', '') });
}

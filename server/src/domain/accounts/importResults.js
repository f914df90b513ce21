import { listWordKeys } from '../text.js';
import { findPhoneHolder, findUserToReactivate, hasSameMembership } from './invitations.js';
import { getTransporterKey, indexTransportersByKey } from './transporters.js';

const MAX_ERROR_TEXT_LENGTH = 60;

function createInvalidResult({ field, code, text }) {
  return {
    status: 'invalid',
    errorCode: code,
    errorField: field,
    errorText: text.slice(0, MAX_ERROR_TEXT_LENGTH).toWellFormed(),
  };
}

/** Whether `key` is the key of the first words of `name`. A part of a word is not: "Trans" is not "Transvaal". */
function startsWithWords(name, key) {
  const wordKeys = listWordKeys(name);
  return wordKeys.some((_, index) => wordKeys.slice(0, index + 1).join('') === key);
}

/** A transporter's own list may shorten or extend their name, as in "Ridgeway" or "Ridgeway Haulage (Pty) Ltd". */
function findRowTransporter({ transporterName }, user, transportersByKey) {
  const key = getTransporterKey(transporterName ?? '');
  if (user.role === 'admin') return transportersByKey.get(key);

  const [[ownKey, ownTransporter]] = transportersByKey;
  const isOwnName =
    !key || startsWithWords(ownTransporter.name, key) || startsWithWords(transporterName, ownKey);
  return isOwnName ? ownTransporter : undefined;
}

function getPhoneResult(row, { user, accountsByPhone, currentTime }) {
  const accounts = accountsByPhone.get(row.phone);
  const membership = { orgId: user.orgId, transporterId: row.transporterId, role: 'driver' };
  const holder = findPhoneHolder(accounts, currentTime);
  if (!holder) {
    return findUserToReactivate(accounts, membership)
      ? { status: 'existing', errorCode: 'user_deactivated' }
      : { status: 'new', errorCode: null };
  }

  // A row that names no transporter can be a driver of any.
  const transporterId = row.transporterName ? row.transporterId : holder.transporterId;
  if (hasSameMembership(holder, { ...membership, transporterId })) {
    return { status: 'existing', errorCode: null };
  }
  return createInvalidResult({ field: 'phone', code: 'phone_in_use', text: row.phone });
}

/** Adds each row's transporter and result. The spellings of a new transporter's name become the first of them. */
export function addImportResults(driverRows, context) {
  const transportersByKey = indexTransportersByKey(context.transporters);
  const rowNumbersByPhone = new Map();
  const newNamesByKey = new Map();

  function getTransporterFields(row) {
    const transporter = findRowTransporter(row, context.user, transportersByKey);
    if (transporter) return { transporterId: transporter.id, transporterName: transporter.name };
    if (!row.transporterName) return { transporterId: null };

    const key = getTransporterKey(row.transporterName);
    if (!newNamesByKey.has(key)) newNamesByKey.set(key, row.transporterName);
    return { transporterId: null, transporterName: newNamesByKey.get(key) };
  }

  function getResult(row, errors) {
    if (errors.length > 0) return createInvalidResult(errors[0]);
    if (context.user.role !== 'admin' && !row.transporterId) {
      return createInvalidResult({
        field: 'transporterName',
        code: 'other_transporter',
        text: row.transporterName,
      });
    }
    if (rowNumbersByPhone.has(row.phone)) {
      return createInvalidResult({
        field: 'phone',
        code: 'duplicate_phone',
        text: String(rowNumbersByPhone.get(row.phone)),
      });
    }
    rowNumbersByPhone.set(row.phone, row.rowNumber);
    return getPhoneResult(row, context);
  }

  return driverRows.map(({ errors, ...fields }) => {
    const row = { ...fields, ...getTransporterFields(fields) };
    return { ...row, ...getResult(row, errors) };
  });
}

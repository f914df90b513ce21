import { parseMobilePhone } from '../phoneNumbers.js';
import { listWordKeys, normalizeRegistration } from '../text.js';

const MAX_NAME_LENGTH = 120;
const MAX_REGISTRATION_LENGTH = 20;

export const DRIVER_FIELDS = {
  name: {
    type: 'text',
    isRequired: true,
    maxLength: MAX_NAME_LENGTH,
    headerPatterns: [
      /^(drivers?|employee)(full)?names?$|^fullnames?$|^nameof(the)?driver$|^(driver)?name(and)?surname$/,
      /^(driver)?(first|given)?names?$|^naam$|^(ड्राइवर(का)?)?नाम$/,
      /^(drivers?|employee|bestuurder|ड्राइवर|चालक)$/,
    ],
  },
  surname: { type: 'text', headerPatterns: [/^(driver)?(surname|lastname|familyname)$/] },
  phone: {
    type: 'identifier',
    isRequired: true,
    maxLength: 40,
    headerPatterns: [
      /^(drivers?)?(cell|cellular|mobile|mob)(phone)?(no)?1?$|^sel(foon)?(no)?$|^मोबाइल/,
      /^(drivers?)?(phone|ph|tel|telephone)(no)?1?$|^(drivers?)?contactno1?$|^फ\u093c?ोन/,
      /^whatsapp(no)?$|^contact$/,
    ],
  },
  transporterName: {
    type: 'text',
    maxLength: MAX_NAME_LENGTH,
    headerPatterns: [
      /^(transporter|haulier|hauler|carrier|(transport)?company|(sub)?contractor|employer|vendor|maatskappy)(name)?$|^(कंपनी|ट्रांसपोर्टर)/,
    ],
  },
  vehicleReg: {
    type: 'identifier',
    maxLength: MAX_REGISTRATION_LENGTH,
    headerPatterns: [
      /^(truck|horse|vehicle|lorry)?(reg|(no|licence)?plate)(no)?$/,
      /^(truck|horse|vehicle|lorry)(no)?$|^(ट्रक|गाड\u093c?ी|वाहन)/,
    ],
  },
  trailerReg: {
    type: 'identifier',
    maxLength: MAX_REGISTRATION_LENGTH,
    headerPatterns: [/^trailer1?(reg|plate)(no)?1?$/, /^trailer(no)?1?$|^ट्रेलर/],
  },
  licenceNo: {
    type: 'identifier',
    maxLength: 40,
    headerPatterns: [
      /^((drivers?|driving)?licence|lic|dl)no$/,
      /^((drivers?|driving)?licence|dl|लाइसेंस(नंबर)?)$/,
    ],
  },
  licenceExpiry: {
    type: 'date',
    headerPatterns: [
      /^((drivers?|driving)?licence|lic|dl)(exp|valid)/,
      /^(expiry|expires|expiration|valid(to|until|till|upto))(date|on)?$/,
    ],
  },
};

/** A name column beside a surname column can hold the full name, as "Abel Khoza" or "KHOZA, Abel". */
function joinName({ name, surname }) {
  if (!name || !surname) return name;
  const nameKeys = listWordKeys(name);
  return listWordKeys(surname).every((key) => nameKeys.includes(key)) ? name : `${name} ${surname}`;
}

/** Converts a spreadsheet row to the contract's `DriverImportRow` without its result, and adds `errors`. */
export function parseDriverRow({ rowNumber, values, errors: cellErrors }, country) {
  const name = joinName(values);
  const { phone = null, errorCode } = values.phone ? parseMobilePhone(values.phone, country) : {};
  const errors = [...cellErrors];
  if (errorCode) errors.push({ field: 'phone', code: errorCode, text: values.phone });
  if (name?.length > MAX_NAME_LENGTH) errors.push({ field: 'name', code: 'value_too_long', text: name });
  if (name && !/\p{L}/u.test(name)) errors.push({ field: 'name', code: 'invalid_name', text: name });

  return {
    rowNumber,
    name,
    phone,
    transporterName: values.transporterName,
    vehicleReg: normalizeRegistration(values.vehicleReg),
    trailerReg: normalizeRegistration(values.trailerReg),
    licenceNo: values.licenceNo,
    licenceExpiry: values.licenceExpiry,
    errors,
  };
}

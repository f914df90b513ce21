import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { normalizeDigits } from './text';

/** Converts a number as users type or paste it to E.164. Returns null when it is not a phone number. */
export function parsePhone(text, country) {
  const dialledText = normalizeDigits(text)
    .replace(/[^\d+]/g, '')
    .replace(/^00/, '+');
  const phoneNumber = parsePhoneNumberFromString(dialledText, country);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** "+27 82 555 0142" */
export function formatPhone(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

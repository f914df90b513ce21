/** A LIKE pattern that matches `text` literally, anywhere in a value. */
export function toSubstringPattern(text) {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

const MASK = '…';

/** What could be a user's text, a token, a phone number or a coordinate. The patterns apply in this order. */
const PRIVATE_PATTERNS = [
  // Serialised data.
  /[{[].*/g,
  // Quoted text up to the line's last quote, except a property name in an error of the engine.
  /["“].*["”]|["“].*/g,
  /(?<!\w|property |reading |Property )'(.*'|.*)/g,
  // A URL, or the query of a path.
  /\w+:\/\/[^\s)]+|\?\S+/g,
  // A token or an ID. A long function name or error code has no digit or hyphen.
  /(?=[\w-]*[\d-])[\w-]{20,}|\w{40,}/g,
  // A coordinate.
  /-?\d+[.,]\d+/g,
  // A phone number or a sign-in code, but not the `:line:column` of a stack frame.
  /(?<!(?:bundle|\.js):[\d:]*)\+?\d[\d -]{3,}\d/g,
];

export function redactText(text) {
  return PRIVATE_PATTERNS.reduce((result, pattern) => result.replace(pattern, MASK), text);
}

export function clampValue(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

import { parseHours, parseRate, parseTonnes, toQuantityText } from '../quantities';

test.each([
  ['3000', 3000],
  ['3,000', 3000],
  ['3 000 t', 3000],
  ['3.000,5', 3000.5],
  ['3,000.5', 3000.5],
  ['1,50,000', 150000],
  ['68,5', 68.5],
  ['३०००', 3000],
])('reads tonnes "%s" as %d', (text, value) => {
  expect(parseTonnes(text)).toEqual({ value });
});

test.each([
  ['3.000', 'ambiguous'],
  ['0', 'outOfRange'],
  ['-5', 'invalid'],
  ['many', 'invalid'],
])('refuses tonnes "%s" as %s', (text, errorCode) => {
  expect(parseTonnes(text)).toEqual({ errorCode });
});

test.each([
  ['410', '410'],
  ['395,50', '395.50'],
  ['R 395.50', '395.50'],
  ['Rs. 1 250', '1250'],
  ['Ksh. 410', '410'],
  ['रु. 410', '410'],
  ['$.75', '0.75'],
  ['1,250.75', '1250.75'],
  ['1.250,75', '1250.75'],
  [',5', '0.5'],
  ['0.125', '0.125'],
])('reads rate "%s" as "%s"', (text, value) => {
  expect(parseRate(text)).toEqual({ value });
});

test.each([
  ['1,250', 'ambiguous'],
  ['1.250', 'ambiguous'],
  ['1.23456', 'tooPrecise'],
  ['-410', 'invalid'],
  ['4.1.0', 'invalid'],
])('refuses rate "%s" as %s', (text, errorCode) => {
  expect(parseRate(text)).toEqual({ errorCode });
});

test.each([
  ['2', 120],
  ['1,5', 90],
  ['1:30', 90],
  ['2 h', 120],
  ['0', 0],
])('reads hours "%s" as %d minutes', (text, value) => {
  expect(parseHours(text)).toEqual({ value });
});

test.each(['410.00', '395.50', '425.505', '1.250'])(
  'reads the form text of stored rate "%s" as the same number',
  (rate) => {
    expect(Number(parseRate(toQuantityText(rate)).value)).toBe(Number(rate));
  },
);

import { matchesSearch, normalizeDigits } from '../text';

test.each(['٠٨٢', '۰۸۲', '०८२', '০৮২', '௦௮௨', '０８２', '\u202a08\u200b2\u202c'])(
  'normalizeDigits reads %j as 082',
  (text) => {
    expect(normalizeDigits(text)).toBe('082');
  },
);

test.each([
  ['andre', true],
  ["O'Neil André", true],
  ['kx 42 oneil', true],
  ['KX٤٢', true],
  ['', true],
  ['André Botha', false],
])('matchesSearch for "%s" is %s', (searchText, expectedResult) => {
  expect(matchesSearch(searchText, ['André O’Neil', 'KX42RT MP', null])).toBe(expectedResult);
});

import { parseWeight } from '../weights';

test.each([
  ['34.56', 34.56],
  ['34,56', 34.56],
  [' 34.56 T ', 34.56],
  ['34,180', 34.18],
  ['३४.५', 34.5],
  ['200', 200],
])('parses "%s" as %d t', (text, weightT) => {
  expect(parseWeight(text)).toEqual({ weightT });
});

test.each([
  ['34180', 34.18],
  ['34 180', 34.18],
  ['34,180.0', 34.18],
  ['34.180,0', 34.18],
  ['34,180 kg', 34.18],
  ['1000', 1],
  ['850 kg', 0.85],
])('reads "%s" in kilograms, as %d t', (text, weightT) => {
  expect(parseWeight(text)).toEqual({ weightT, isKilograms: true });
});

test.each(['0', '200.5', '999', '250000'])('reports "%s" as out of range', (text) => {
  expect(parseWeight(text)).toEqual({ errorCode: 'outOfRange' });
});

test.each(['', 'heavy', '-3', '3.4.5', '1e3', '.'])('reports "%s" as invalid', (text) => {
  expect(parseWeight(text)).toEqual({ errorCode: 'invalid' });
});

import { i18n } from '..';

// Hermes has no Intl.PluralRules, and i18next then distinguishes only 1 from other counts.
jest.replaceProperty(global, 'Intl', { NumberFormat: Intl.NumberFormat });

test.each([
  [1, '1 load'],
  [1200, '1,200 loads'],
])('formats a count of %i without Intl.PluralRules', (count, expectedText) => {
  expect(i18n.t('reports.loads', { count })).toBe(expectedText);
});

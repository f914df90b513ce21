import * as fc from 'fast-check';
import { formatMoney } from '../money';

const RAND = { currency: 'ZAR', currencySymbol: 'R' };

test.each([
  ['994482.00', RAND, 'R\u00a0994,482.00'],
  ['994482.05', { currency: 'INR', currencySymbol: '₹' }, '₹\u00a09,94,482.05'],
  ['3419', { currency: 'UGX', currencySymbol: 'UGX' }, 'UGX\u00a03,419'],
])('formats %s', (amount, currencyFields, expectedText) => {
  expect(formatMoney(amount, currencyFields)).toBe(expectedText);
});

test('shows every digit of an amount', () => {
  const property = fc.property(fc.bigInt(100n, 10n ** 17n), (cents) => {
    const amount = String(cents).replace(/\d\d$/, '.$&');

    expect(formatMoney(amount, RAND).replace(/[^\d.]/g, '')).toBe(amount);
  });

  fc.assert(property, { seed: 1 });
});

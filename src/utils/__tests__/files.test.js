import { Buffer } from 'node:buffer';
import { getSharedFileName } from '../files';

test.each([
  ['Permit 2027/28', 'Permit 2027 28.pdf'],
  ['../../session', 'session.pdf'],
  ['Order #12: [50%] "urgent"?', 'Order 12 50 urgent.pdf'],
  ['J-004821 · Weighbridge bill', 'J-004821 Weighbridge bill.pdf'],
  ['Licença (Moçambique)', 'Licença (Moçambique).pdf'],
  ['ड्राइविंग लाइसेंस', 'ड्राइविंग लाइसेंस.pdf'],
  ['???', 'Haulnote.pdf'],
])('names the shared file of title %j %j', (title, expectedFileName) => {
  expect(getSharedFileName(title, 'application/pdf')).toBe(expectedFileName);
});

test('limits a shared file name to 255 bytes', () => {
  expect(Buffer.byteLength(getSharedFileName('🚚'.repeat(100), 'image/webp'))).toBeLessThanOrEqual(255);
});

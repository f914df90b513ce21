import { expect, test, vi } from 'vitest';
import { CONTENT_WIDTH, createPdfDocument, drawParagraphs } from '../../src/exports/pdfLayout.js';

/** Draws `text`, and returns the calls of pdfkit as `{ text, x, y }`. */
function drawText(text, width = CONTENT_WIDTH) {
  const document = createPdfDocument('Test');
  const textSpy = vi.spyOn(document, 'text');
  drawParagraphs(document, [{ text }], { x: 0, y: 0, width });
  return textSpy.mock.calls.map(([drawnText, x, y]) => ({ text: drawnText, x, y }));
}

function listWords(runs) {
  return runs.map(({ text }) => text).filter((text) => text !== ' ');
}

test.each(['রমেশ মণ্ডল', 'முருகன்', 'వెంకటేష్', 'ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ', 'ભાવેશ પટેલ', 'ಮಂಜುನಾಥ್', 'ഉണ്ണികൃഷ്ണൻ', 'ପ୍ରଦୀପ'])(
  'prints "%s" in its own script',
  (name) => {
    expect(listWords(drawText(name))).toEqual([name]);
  },
);

test('prints each word of a paragraph with several scripts', () => {
  expect(listWords(drawText('রমেশ राम முருகன்'))).toEqual(['রমেশ', 'राम', 'முருகன்']);
});

test('orders the words of an Urdu name from right to left within English', () => {
  const [firstName, lastName] = ['محمد', 'اسلم'];

  expect(listWords(drawText(`By ${firstName} ${lastName}`))).toEqual(['By', lastName, firstName]);
});

test('orders the digits in Urdu text from left to right', () => {
  const word = 'گیٹ';

  expect(listWords(drawText(`${word} 12`))).toEqual(['1', '2', word]);
});

test('wraps Urdu text with its first word on the first line', () => {
  const [firstWord, secondWord] = ['محمد', 'اسلم'];

  const runs = drawText(`${firstWord} ${secondWord}`, 30);

  expect(listWords(runs.filter(({ y }) => y === runs[0].y))).toEqual([firstWord]);
});

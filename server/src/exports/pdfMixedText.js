import createBidi from 'bidi-js';
import { selectFontName, transliterateMissingGlyphs } from './pdfFonts.js';

const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter();

// Multiples of the font size.
const LINE_HEIGHT = 1.6;
const BASELINE_OFFSET = 1.1;
// A longer word is split, so that it can wrap in the narrowest column.
const MAX_RUN_LENGTH = 20;

function startsWithLetter(text) {
  return /^\p{L}/u.test(text);
}

function canExtendRun(run, { text, fontName }) {
  return (
    run?.fontName === fontName &&
    run.text.length < MAX_RUN_LENGTH &&
    startsWithLetter(run.text) &&
    startsWithLetter(text)
  );
}

/** A run is a word in one font, which fontkit shapes and orders, or a single digit, space or punctuation mark. */
function splitIntoRuns(text, embeddingLevels, weight) {
  const mirroredCharacters = bidi.getMirroredCharactersMap(text, embeddingLevels.levels);
  const runs = [];
  for (const { segment, index } of graphemeSegmenter.segment(text)) {
    const previousRun = runs.at(-1);
    const run = {
      index,
      text: mirroredCharacters.get(index) ?? segment,
      fontName: selectFontName(segment, weight, previousRun?.fontName),
    };
    if (canExtendRun(previousRun, run)) previousRun.text += run.text;
    else runs.push(run);
  }
  return runs;
}

function measureRun(document, run) {
  const text = transliterateMissingGlyphs(run.text, run.fontName);
  return { ...run, text, width: document.font(run.fontName).widthOfString(text) };
}

function sumWidths(runs) {
  return runs.reduce((total, run) => total + run.width, 0);
}

/** Breaks after a line's last space or, without one, before the run that overflows. */
function wrapRuns(runs, width) {
  const lines = [[]];
  for (const run of runs) {
    const line = lines.at(-1);
    if (line.length > 0 && run.text !== ' ' && sumWidths(line) + run.width > width) {
      const spaceIndex = line.findLastIndex(({ text }) => text === ' ');
      lines.push(spaceIndex > 0 ? line.splice(spaceIndex).slice(1) : []);
    }
    lines.at(-1).push(run);
  }
  return lines;
}

/** Returns lines whose runs are ordered from left to right, by the Unicode bidirectional algorithm. */
export function layOutMixedText(document, text, { size, weight }, width) {
  const embeddingLevels = bidi.getEmbeddingLevels(text);
  const visualIndexes = new Map(
    bidi.getReorderedIndices(text, embeddingLevels).map((index, visualIndex) => [index, visualIndex]),
  );
  const runs = splitIntoRuns(text, embeddingLevels, weight).map((run) => measureRun(document, run));
  return wrapRuns(runs, width).map((lineRuns) => ({
    size,
    runs: lineRuns.toSorted(
      (first, second) => visualIndexes.get(first.index) - visualIndexes.get(second.index),
    ),
  }));
}

export function measureMixedLines(lines) {
  return lines.reduce((total, { size }) => total + size * LINE_HEIGHT, 0);
}

/** Draws from `document.y`, and moves it below the last line. */
export function drawMixedLines(document, lines, { x, width, align }) {
  for (const { size, runs } of lines) {
    const top = document.y;
    let left = align === 'right' ? x + width - sumWidths(runs) : x;
    for (const run of runs) {
      document
        .font(run.fontName)
        .text(run.text, left, top + size * BASELINE_OFFSET, { lineBreak: false, baseline: 'alphabetic' });
      left += run.width;
    }
    document.y = top + size * LINE_HEIGHT;
  }
}

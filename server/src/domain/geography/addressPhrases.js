import { toSearchKey } from '../text.js';

const MAX_WORD_COUNT = 30;
const MAX_PHRASE_WORD_COUNT = 4;
const MIN_KEY_LENGTH = 2;
const MAX_KEY_LENGTH = 60;

function createWordSet(text) {
  return new Set(text.trim().split(/\s+/));
}

const ROAD_WORDS = createWordSet(`
  road rd street st str avenue ave drive dr highway hwy expressway freeway bypass lane way boulevard blvd
  crescent marg straat weg रोड मार्ग
`);
// "Dist Pune" and "Nakuru County" name the surroundings of a site, not its town.
const AREA_PREFIXES = createWordSet('dist distt district tal taluka tehsil via near off जिला');
const AREA_SUFFIXES = createWordSet('district county province region state');
const GENERIC_WORDS = createWordSet(`
  the a an of and at in on to for no new old north south east west main central upper lower opposite opp
  gate plot unit shed block sector phase stage floor building office shop farm stand erf portion
  mine shaft colliery quarry smelter plant factory mill works steel coal cement power station silo
  depot yard warehouse terminal container port harbour harbor pier berth bay border post weighbridge
  industrial area estate park zone centre center market city town village nagar transport truck stop
  junction bridge river airport ltd pty pvt limited company
`);

function isGenericWord({ key }) {
  return [GENERIC_WORDS, ROAD_WORDS, AREA_PREFIXES, AREA_SUFFIXES].some((wordSet) => wordSet.has(key));
}

// A segment is a run of words between commas or numbers. A town's name never spans two segments.
function splitWords(address) {
  return address
    .split(/[,;/|()\n]|\s-\s|\b[a-z]{0,2}\d\w*/i)
    .flatMap((segment, segmentIndex) =>
      segment.split(/[\s.-]+/).map((word) => ({ key: toSearchKey(word), segmentIndex })),
    )
    .filter(({ key }) => key !== '')
    .slice(-MAX_WORD_COUNT);
}

function buildPhrase(words, startIndex, endIndex) {
  const phraseWords = words.slice(startIndex, endIndex);
  const getKeyInSegment = (word) => (word?.segmentIndex === phraseWords[0].segmentIndex ? word.key : null);
  const previousKey = getKeyInSegment(words[startIndex - 1]);
  const nextKey = getKeyInSegment(words[endIndex]);
  return {
    key: phraseWords.map(({ key }) => key).join(''),
    startIndex,
    endIndex,
    wordCount: phraseWords.length,
    relativePosition: endIndex / words.length,
    isLast: endIndex === words.length,
    isWholeAddress: phraseWords.length === words.length,
    isWholeSegment: !previousKey && !nextKey,
    isGeneric: phraseWords.every(isGenericWord),
    isRoadName: ROAD_WORDS.has(nextKey),
    isAreaName: AREA_PREFIXES.has(previousKey) || AREA_SUFFIXES.has(nextKey),
  };
}

/** Lists each run of words in `address` that could name a town, with what its context says about it. */
export function extractPhrases(address) {
  const words = splitWords(address);
  return words.flatMap((firstWord, startIndex) =>
    words
      .slice(startIndex, startIndex + MAX_PHRASE_WORD_COUNT)
      .filter((word) => word.segmentIndex === firstWord.segmentIndex)
      .map((word, offset) => buildPhrase(words, startIndex, startIndex + offset + 1))
      .filter(({ key }) => key.length >= MIN_KEY_LENGTH && key.length <= MAX_KEY_LENGTH),
  );
}

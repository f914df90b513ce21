import { toSearchKey } from '../text.js';

const MIN_PREFIX_LENGTH = 4;
const MIN_FUZZY_SEGMENT_LENGTH = 5;
const MIN_FUZZY_PHRASE_LENGTH = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MAX_FUZZY_TERM_COUNT = 10;

const MIN_SCORE = 4;
const MAX_RESULT_COUNT = 8;
// Less than a named region adds, and more than most differences in population do.
const MIN_DECISIVE_SCORE_LEAD = 1.5;
const MIN_DISTANT_CITY_POPULATION = 200_000;
const SCORES = {
  homeCountry: 5,
  nearbyCountry: 3,
  distantCountry: -1,
  namedCountry: 5,
  namedRegion: 3,
  populationMagnitude: 0.7,
  wholeSegment: 2,
  additionalWord: 1,
  latePosition: 1,
  alternateName: -1,
  edit: -3,
  prefix: -3,
  prefixOfAlternateName: -1,
  partOfLongerName: -4,
  areaName: -4,
  roadName: -6,
};

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

function isSearchable(phrase) {
  return phrase.isWholeAddress || !phrase.isGeneric;
}

function canBeIncomplete({ key, isWholeAddress, isLast }) {
  return isWholeAddress || (isLast && key.length >= MIN_PREFIX_LENGTH);
}

function canBeMisspelled({ key, wordCount, isGeneric, isRoadName, isWholeSegment }) {
  if (isGeneric || isRoadName) return false;
  if (isWholeSegment) return key.length >= MIN_FUZZY_SEGMENT_LENGTH;
  return wordCount <= 2 && key.length >= MIN_FUZZY_PHRASE_LENGTH;
}

function getUniqueKeys(phrases) {
  return [...new Set(phrases.map(({ key }) => key))];
}

/** Chooses which phrases to look up exactly, as a prefix and with tolerance for typos. */
export function buildSearchTerms(phrases) {
  const searchablePhrases = phrases.filter(isSearchable);
  return {
    exactKeys: getUniqueKeys(searchablePhrases),
    prefixKeys: getUniqueKeys(searchablePhrases.filter(canBeIncomplete)),
    fuzzyTerms: getUniqueKeys(searchablePhrases.filter(canBeMisspelled))
      .slice(-MAX_FUZZY_TERM_COUNT)
      .map((key) => ({ key, maxEditCount: key.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1 })),
  };
}

function isOverlapping(phrase, otherPhrase) {
  return phrase.startIndex < otherPhrase.endIndex && otherPhrase.startIndex < phrase.endIndex;
}

// A region is also written by its initials: KZN for KwaZulu-Natal.
function getRegionKeys(region) {
  return region ? [region, region.replace(/\P{Lu}/gu, '')].map(toSearchKey) : [];
}

function scoreTown(match, { homeCountry, nearbyCountries }) {
  const populationScore = SCORES.populationMagnitude * Math.log10(match.population);
  if (match.country === homeCountry) return populationScore + SCORES.homeCountry;
  if (nearbyCountries.includes(match.country)) return populationScore + SCORES.nearbyCountry;
  return populationScore + SCORES.distantCountry;
}

function scoreSpelling(match) {
  let score = SCORES.edit * match.editCount;
  if (match.isPrefix) score += SCORES.prefix;
  if (!match.isCurrent) score += SCORES.alternateName;
  if (match.isPrefix && !match.isCurrent) score += SCORES.prefixOfAlternateName;
  return score;
}

function scorePhrase(phrase, exactPhrases) {
  const isPartOfLongerName = exactPhrases.some(
    (otherPhrase) => otherPhrase.wordCount > phrase.wordCount && isOverlapping(phrase, otherPhrase),
  );
  let score = SCORES.additionalWord * (phrase.wordCount - 1) + SCORES.latePosition * phrase.relativePosition;
  if (isPartOfLongerName) score += SCORES.partOfLongerName;
  if (phrase.isWholeSegment) score += SCORES.wholeSegment;
  if (phrase.isRoadName) score += SCORES.roadName;
  if (phrase.isAreaName) score += SCORES.areaName;
  return score;
}

/** Scores the best phrase that spells `match`. Its region or country elsewhere in the address adds to it. */
function scoreContext(match, phrases, exactPhrases) {
  const findPhrases = (keys) => phrases.filter(({ key }) => keys.includes(key));
  const regionPhrases = findPhrases(getRegionKeys(match.region));
  const countryPhrases = findPhrases([toSearchKey(countryNames.of(match.country))]);

  const phraseScores = findPhrases([match.key]).map((phrase) => {
    const isSeparate = (otherPhrase) => !isOverlapping(phrase, otherPhrase);
    let score = scorePhrase(phrase, exactPhrases);
    if (regionPhrases.some(isSeparate)) score += SCORES.namedRegion;
    if (countryPhrases.some(isSeparate)) score += SCORES.namedCountry;
    return score;
  });
  return Math.max(...phraseScores);
}

/**
 * A suburb that the gazetteer lacks often has a namesake on another continent. A town there is offered only when the
 * address names its country or region, or is nothing but the name of a large city.
 */
function isInSearchArea(match, phrases, { nearbyCountries }) {
  if (nearbyCountries.includes(match.country)) return true;
  const areaKeys = [countryNames.of(match.country), match.region ?? ''].map(toSearchKey);
  const isLargeCity = match.isCurrent && match.population >= MIN_DISTANT_CITY_POPULATION;
  return phrases.some(({ key, isWholeAddress }) =>
    key === match.key ? isWholeAddress && isLargeCity : areaKeys.includes(key),
  );
}

/** True when the address spells the town in full, and not as the name of a road or district. */
function isNamedInAddress(match, phrases) {
  if (match.editCount > 0 || match.isPrefix) return false;
  return phrases.some(({ key, isRoadName, isAreaName }) => key === match.key && !isRoadName && !isAreaName);
}

/** Returns the plausible `matches`, best first, with each town once. */
export function rankMatches(matches, phrases, searchArea) {
  const exactKeys = matches.filter((match) => match.editCount === 0 && !match.isPrefix).map(({ key }) => key);
  const exactPhrases = phrases.filter(({ key }) => exactKeys.includes(key));

  function scoreMatch(match) {
    return scoreTown(match, searchArea) + scoreSpelling(match) + scoreContext(match, phrases, exactPhrases);
  }

  const rankedMatches = matches
    .filter((match) => isInSearchArea(match, phrases, searchArea))
    .map((match) => ({ ...match, score: scoreMatch(match), isNamed: isNamedInAddress(match, phrases) }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score || first.id - second.id);
  return rankedMatches
    .filter((match, index) => rankedMatches.findIndex(({ id }) => id === match.id) === index)
    .slice(0, MAX_RESULT_COUNT);
}

/** Of the result of `rankMatches`, the town that the address names, with any that it could mean as well. */
export function selectNamedTowns(rankedMatches) {
  const namedTowns = rankedMatches.filter(({ isNamed }) => isNamed);
  return namedTowns.filter(({ score }) => namedTowns[0].score - score < MIN_DECISIVE_SCORE_LEAD);
}

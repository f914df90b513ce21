import { parseJobRef } from '../../domain/jobs/fields.js';
import { listSearchWords } from '../../domain/text.js';
import { listJobIdsByTicket } from '../proofs/proofs.js';
import { selectSearchKey, selectWordPattern } from '../search.js';

// A shorter key has no trigram, so it would be compared with every job.
const MIN_INDEXED_KEY_LENGTH = 3;
// Each word costs two queries.
const MAX_WORD_COUNT = 10;

/** Drivers and tickets are resolved first, because the planner chooses the right index only for literal IDs. */
async function resolveTerm(db, user, text) {
  const matchingDrivers = db('users')
    .where({ orgId: user.orgId, role: 'driver' })
    .where('nameKey', 'like', selectWordPattern(db, text))
    .select('id');
  if (user.transporterId) matchingDrivers.where({ transporterId: user.transporterId });
  const { key, driverIds } = await db.first({
    key: selectSearchKey(db, text),
    driverIds: db.raw('array?', [matchingDrivers]),
  });
  return { key, driverIds, ref: parseJobRef(key), ticketJobIds: await listJobIdsByTicket(db, user, text) };
}

function buildTermCondition(user, { key, driverIds, ref, ticketJobIds }, canCompareText) {
  return (condition) => {
    condition.where(false);
    if (driverIds.length > 0) condition.orWhereRaw('jobs.driver_id = any(?)', [driverIds]);
    if (ticketJobIds.length > 0) condition.orWhereRaw('jobs.id = any(?)', [ticketJobIds]);
    if (ref) condition.orWhere({ 'jobs.orgId': user.orgId, 'jobs.ref': ref });
    if (canCompareText) {
      condition.orWhereLike('jobs.searchText', `%${key}%`).orWhereLike('jobs.siteSearchText', `%${key}%`);
    }
  };
}

/**
 * Returns a knex `where` callback for the jobs in which every word of `searchText` matches the reference, driver,
 * registration, a site's name or town, or a ticket. The whole text is tried as one word too, for "WB 0048213".
 * @param {{ isOpenSegment: boolean }} options Open jobs are few enough to compare without an index.
 */
export async function buildSearchCondition(db, user, searchText, { isOpenSegment }) {
  const words = listSearchWords(searchText).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return (condition) => condition.where(false);

  const wholeTerm = await resolveTerm(db, user, searchText);
  const wordTerms = [];
  if (words.length > 1) {
    for (const word of words) wordTerms.push(await resolveTerm(db, user, word));
  }

  function matchAllTerms(condition, terms) {
    const canCompareText = isOpenSegment || terms.some(({ key }) => key.length >= MIN_INDEXED_KEY_LENGTH);
    for (const term of terms) condition.where(buildTermCondition(user, term, canCompareText));
  }

  return (condition) =>
    condition
      .where((wholeCondition) => matchAllTerms(wholeCondition, [wholeTerm]))
      .orWhere((wordCondition) => matchAllTerms(wordCondition, wordTerms));
}

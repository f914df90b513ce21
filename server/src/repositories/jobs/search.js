import { parseJobRef } from '../../domain/jobs/fields.js';
import { toTicketKey } from '../../domain/proofs/tickets.js';
import { listSearchWords } from '../../domain/text.js';
import { getRecordFilter } from '../../domain/visibility.js';
import { selectSearchKey, selectWordPattern } from '../search.js';

// A shorter key has no trigram, so it would be compared with every job.
const MIN_INDEXED_KEY_LENGTH = 3;
// Each word costs a query.
const MAX_WORD_COUNT = 10;
const MAX_TICKET_MATCH_COUNT = 200;

function selectDriverIds(db, user, text) {
  const query = db('users')
    .where({ orgId: user.orgId, role: 'driver' })
    .where('nameKey', 'like', selectWordPattern(db, text))
    .select('id');
  if (user.transporterId) query.where({ transporterId: user.transporterId });
  return query;
}

/** The newest jobs with this ticket number, whose leading letters `ticketKey` may omit. */
function selectTicketJobIds(db, user, ticketKey) {
  return db('proofs')
    .where({ orgId: user.orgId, ticketSerial: ticketKey.replace(/^\D+/, '') })
    .where(getRecordFilter(user, 'proofs'))
    .whereLike('ticketKey', `%${ticketKey}`)
    .orderBy('createdAt', 'desc')
    .limit(MAX_TICKET_MATCH_COUNT)
    .select('jobId');
}

/** The IDs as the text of a PostgreSQL array, or null for none. They are only sent back, so pg need not parse them. */
function selectArrayLiteral(db, idsQuery) {
  return db.raw("nullif(array?, '{}')::text", [idsQuery]);
}

/** Drivers and tickets are resolved first, because the planner chooses the right index only for literal IDs. */
async function resolveTerm(db, user, text) {
  const ticketKey = toTicketKey(text);
  const term = await db.first({
    key: selectSearchKey(db, text),
    driverIds: selectArrayLiteral(db, selectDriverIds(db, user, text)),
    ...(ticketKey && { ticketJobIds: selectArrayLiteral(db, selectTicketJobIds(db, user, ticketKey)) }),
  });
  return { ...term, ref: parseJobRef(term.key) };
}

function buildTermCondition(user, { key, driverIds, ref, ticketJobIds }, canCompareText) {
  return (condition) => {
    condition.where(false);
    if (driverIds) condition.orWhereRaw('jobs.driver_id = any(?)', [driverIds]);
    if (ticketJobIds) condition.orWhereRaw('jobs.id = any(?)', [ticketJobIds]);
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

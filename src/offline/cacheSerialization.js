import { documentKeys } from '../services/documentQueries';
import { isJobDetailKey, jobKeys } from '../services/jobQueries';
import { isJobOpen } from '../utils/jobStatus';

// Android cannot read an AsyncStorage entry above 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 650_000;

/** Keeps the first page of a list, and drops the error of a refetch that failed for lack of signal. */
function trimQuery(query) {
  const { data } = query.state;
  const trimmedData = data?.pages ? { pages: data.pages.slice(0, 1), pageParams: [null] } : data;
  return {
    ...query,
    state: { ...query.state, data: trimmedData, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** What a driver cannot work without: open jobs, the lists that lead to them, and documents. */
function isEssential({ queryKey, state }) {
  if (isJobDetailKey(queryKey)) return isJobOpen(state.data);
  return [jobKeys.lists, documentKeys.all].some(([scope]) => scope === queryKey[0]);
}

function compareByPriority(first, second) {
  return isEssential(second) - isEssential(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Serialises the queries that fit in MAX_CACHE_LENGTH: the essential ones, then the most recently updated. */
export function serializeCache(persistedClient) {
  const candidates = persistedClient.clientState.queries.map(trimQuery).sort(compareByPriority);

  const queries = [];
  let totalLength = 0;
  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength > MAX_CACHE_LENGTH) continue;
    totalLength += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

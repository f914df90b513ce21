// A match is a town, plus the `key` that found it, `isCurrent`, `isPrefix` and `editCount`.

const NEARBY_COUNTRY_COUNT = 20;
const MAX_MATCHES_PER_TERM = 30;

const EXACT_MATCHES_SQL = `
  select search_key as key, town_id, is_current, false as is_prefix, 0 as edit_count
  from town_names
  where search_key = any(:exactKeys)`;

// chr(1114111) is the last code point, so the range holds every key that starts with the prefix.
const PREFIX_MATCHES_SQL = `
  select key, town_id, is_current, true, 0
  from unnest(:prefixKeys ::text[]) as key,
  lateral (
    select town_id, is_current
    from town_names
    where search_key > key and search_key < key || chr(1114111) and country = any(:nearbyCountries)
    order by country = :homeCountry desc, (select population from towns where id = town_id) desc
    limit ${MAX_MATCHES_PER_TERM}
  ) as completions`;

// The index narrows the comparison to names of the same initial and a similar length.
const FUZZY_MATCHES_SQL = `
  select key, town_id, is_current, false, levenshtein(search_key, key)
  from unnest(:fuzzyKeys ::text[], :maxEditCounts ::int[]) as terms (key, max_edit_count),
  lateral (
    select search_key, town_id, is_current
    from town_names
    where left(search_key, 1) = left(key, 1)
      and length(search_key) between length(key) - max_edit_count and length(key) + max_edit_count
      and country = any(:nearbyCountries)
      and search_key <> key
      and levenshtein_less_equal(search_key, key, max_edit_count) <= max_edit_count
    order by country = :homeCountry desc
    limit ${MAX_MATCHES_PER_TERM}
  ) as corrections`;

/** `country` and the countries whose centres are nearest to it. */
export function selectNearbyCountries(db, country) {
  return db('countryCentres')
    .orderByRaw('centre <-> (select centre from country_centres where country = ?)', [country])
    .limit(NEARBY_COUNTRY_COUNT)
    .pluck('country');
}

/** Exact names are searched worldwide; prefixes and typos only in `searchArea.nearbyCountries`. */
export async function selectTownMatches(db, { exactKeys, prefixKeys, fuzzyTerms }, searchArea) {
  const { rows } = await db.raw(
    `select towns.*, key, is_current, is_prefix, edit_count
     from (${EXACT_MATCHES_SQL} union all ${PREFIX_MATCHES_SQL} union all ${FUZZY_MATCHES_SQL}) as matches
     join towns on towns.id = matches.town_id`,
    {
      ...searchArea,
      exactKeys,
      prefixKeys,
      fuzzyKeys: fuzzyTerms.map(({ key }) => key),
      maxEditCounts: fuzzyTerms.map(({ maxEditCount }) => maxEditCount),
    },
  );
  return rows;
}

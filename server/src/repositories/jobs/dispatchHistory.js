import { getVisibilityFilter } from '../../domain/visibility.js';
import { queryVisibleJobs } from './jobs.js';

const SCANNED_ROW_COUNT = 1000;
const MAX_ROUTE_COUNT = 10;
const MAX_SITE_COUNT = 20;

/** Keeps the newest of the `rows` that share `keyColumns`, and orders the result newest first. */
function selectNewestDistinct(db, rows, keyColumns) {
  const distinctRows = db
    .from(rows.limit(SCANNED_ROW_COUNT).as('scanned'))
    .distinctOn(keyColumns)
    .orderBy([...keyColumns, { column: 'lastUsedAt', order: 'desc' }]);
  return db.from(distinctRows.as('newest')).orderBy('lastUsedAt', 'desc');
}

export function selectRecentRoutes(db, user) {
  const recentJobs = queryVisibleJobs(db, user)
    .select('cargo', 'plannedWeightT', 'loading', 'offloading')
    .select({
      lastUsedAt: 'createdAt',
      routeKey: db.raw(`lower(concat_ws('|',
        cargo, loading ->> 'name', loading ->> 'town', offloading ->> 'name', offloading ->> 'town'
      ))`),
    })
    .orderBy('statusChangedAt', 'desc');
  return selectNewestDistinct(db, recentJobs, ['routeKey', 'plannedWeightT'])
    .select('cargo', 'plannedWeightT', 'loading', 'offloading', 'lastUsedAt')
    .limit(MAX_ROUTE_COUNT);
}

/** The sites whose name, address and town contain every word of `searchText`. */
export async function selectUsedSites(db, staffUser, searchText) {
  const matchingSites = db('sites')
    .where(getVisibilityFilter(staffUser, 'sites'))
    .orderBy('lastUsedAt', 'desc');
  for (const word of searchText.split(/\s+/)) {
    matchingSites.whereRaw("search_text like '%' || to_search_key(?) || '%'", [word]);
  }
  const rows = await selectNewestDistinct(db, matchingSites, ['searchText'])
    .select('site')
    .limit(MAX_SITE_COUNT);
  return rows.map((row) => row.site);
}

export async function upsertJobSites(db, jobId) {
  // The order gives concurrent transactions the same lock order.
  await db.raw(
    `insert into sites (search_text, org_id, transporter_id, site, last_used_at)
     select distinct on (1) to_search_key(concat(site ->> 'name', site ->> 'address', site ->> 'town')),
       org_id, transporter_id, site, updated_at
     from jobs, lateral (values (loading), (offloading)) as job_sites (site)
     where jobs.id = ?
     order by 1
     on conflict (transporter_id, md5(search_text))
     do update set site = excluded.site, last_used_at = excluded.last_used_at`,
    [jobId],
  );
}

import { listSearchWords } from '../../domain/text.js';
import { getVisibilityFilter } from '../../domain/visibility.js';
import { selectWordPattern } from '../search.js';
import { queryVisibleJobs } from './jobs.js';

const SCANNED_ROW_COUNT = 1000;
const MAX_ROUTE_COUNT = 10;
const MAX_SITE_COUNT = 20;

function getSearchTextSql(siteColumn) {
  return `to_search_key(concat(${siteColumn} ->> 'name', ${siteColumn} ->> 'address', ${siteColumn} ->> 'town'))`;
}

function getPinSql(siteColumn) {
  return `jsonb_build_object('lat', ${siteColumn} -> 'lat', 'lng', ${siteColumn} -> 'lng')`;
}

/** The site in `siteColumn`, with the pin that was chosen last for it on any job that `user` may see. */
function selectWithCurrentPin(db, user, siteColumn) {
  const currentPin = db('sites')
    .where(getVisibilityFilter(user, 'sites'))
    .whereRaw(`md5(sites.search_text) = md5(${getSearchTextSql(siteColumn)})`)
    .orderBy('pinnedAt', 'desc')
    .limit(1)
    .select(db.raw(getPinSql('sites.site')));
  return db.raw(`${siteColumn} || coalesce(?, '{}')`, [currentPin]);
}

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
    .select('cargo', 'plannedWeightT', 'lastUsedAt')
    .select({
      loading: selectWithCurrentPin(db, user, 'newest.loading'),
      offloading: selectWithCurrentPin(db, user, 'newest.offloading'),
    })
    .limit(MAX_ROUTE_COUNT);
}

/** The sites whose name, address and town contain every word of `searchText`. */
export async function selectUsedSites(db, staffUser, searchText) {
  const matchingSites = db('sites')
    .where(getVisibilityFilter(staffUser, 'sites'))
    .orderBy('lastUsedAt', 'desc');
  for (const word of listSearchWords(searchText)) {
    matchingSites.where('searchText', 'like', selectWordPattern(db, word));
  }
  const rows = await selectNewestDistinct(db, matchingSites, ['searchText'])
    .select({ site: selectWithCurrentPin(db, staffUser, 'newest.site') })
    .limit(MAX_SITE_COUNT);
  return rows.map((row) => row.site);
}

/** A job's pin dates from its last move, or else from the job's creation. An older pin never replaces a newer one. */
export async function upsertJobSites(db, jobId) {
  const isPinMovedSql = `excluded.pinned_at >= sites.pinned_at and not excluded.site @> ${getPinSql('sites.site')}`;
  // The order gives concurrent transactions the same lock order.
  await db.raw(
    `insert into sites (search_text, org_id, transporter_id, site, last_used_at, pinned_at)
     select distinct on (1) ${getSearchTextSql('site')}, org_id, transporter_id, site, updated_at, (
       select coalesce(max(at), jobs.created_at) from job_changes
       where job_id = jobs.id and field = location_field and not new_value @> ${getPinSql('old_value')}
     )
     from jobs,
       lateral (values (loading, 'loading.location'), (offloading, 'offloading.location')) as job_sites (site, location_field)
     where jobs.id = ?
     order by 1
     on conflict (transporter_id, md5(search_text)) do update set
       site = case when ${isPinMovedSql} then excluded.site else excluded.site || ${getPinSql('sites.site')} end,
       pinned_at = case when ${isPinMovedSql} then excluded.pinned_at else sites.pinned_at end,
       last_used_at = excluded.last_used_at`,
    [jobId],
  );
}

import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { selectRecentRoutes, selectUsedSites } from '../../repositories/jobs/dispatchHistory.js';

export async function listRecentRoutes({ db }, user) {
  assertRole(user, STAFF_ROLES);
  return { items: await selectRecentRoutes(db, user), nextCursor: null };
}

export async function listUsedSites({ db }, user, { query: searchText = '' }) {
  assertRole(user, STAFF_ROLES);
  return { items: await selectUsedSites(db, user, searchText), nextCursor: null };
}

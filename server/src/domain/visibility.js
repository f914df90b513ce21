// A user sees the records whose `field` equals their own `userField`. Queries, socket rooms and notification
// recipients all derive from this table.
const SCOPE_BY_ROLE = {
  admin: { field: 'orgId', userField: 'orgId' },
  transporter: { field: 'transporterId', userField: 'transporterId' },
  driver: { field: 'driverId', userField: 'id' },
};

/** @returns {{ field: 'orgId' | 'transporterId' | 'driverId', id: string }} */
export function getVisibilityScope(user) {
  const { field, userField } = SCOPE_BY_ROLE[user.role];
  return { field, id: user[userField] };
}

/** The scopes of all users who may see `job`. */
export function listJobScopes(job) {
  return Object.values(SCOPE_BY_ROLE).map(({ field }) => ({ field, id: job[field] }));
}

/** One `where` object on `users` for each role. Together they match the users who may see `job`. */
export function listViewerFilters(job) {
  return Object.entries(SCOPE_BY_ROLE).map(([role, { field, userField }]) => ({
    role,
    [userField]: job[field],
  }));
}

/** The user's scope as a `where` object for `table`. `columnByField` names the columns that differ from their field. */
export function getVisibilityFilter(user, table, columnByField = {}) {
  const { field, id } = getVisibilityScope(user);
  return { [`${table}.${columnByField[field] ?? field}`]: id };
}

export function isJobVisible(job, user) {
  const { field, id } = getVisibilityScope(user);
  return job[field] === id;
}

/**
 * A user sees the records whose `field` equals `id`. Queries and socket rooms both derive from this scope.
 * @returns {{ field: 'orgId' | 'transporterId' | 'driverId', id: string }}
 */
export function getVisibilityScope(user) {
  if (user.role === 'admin') return { field: 'orgId', id: user.orgId };
  if (user.role === 'transporter') return { field: 'transporterId', id: user.transporterId };
  return { field: 'driverId', id: user.id };
}

/** The scopes of all users who may see `job`. */
export function listJobScopes(job) {
  return ['orgId', 'transporterId', 'driverId'].map((field) => ({ field, id: job[field] }));
}

/** The user's scope as a `where` object for `table`. */
export function getVisibilityFilter(user, table) {
  const { field, id } = getVisibilityScope(user);
  return { [`${table}.${field}`]: id };
}

export function isJobVisible(job, user) {
  const { field, id } = getVisibilityScope(user);
  return job[field] === id;
}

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

/**
 * Within a job that `user` may see, a `where` object for the records of `table` that they may see too. A job can
 * have had several transporters, and each record belongs to one of them.
 */
export function getRecordFilter(user, table) {
  return user.role === 'admin' ? {} : { [`${table}.transporterId`]: user.transporterId };
}

export function isRecordVisible(record, user) {
  return user.role === 'admin' || record.transporterId === user.transporterId;
}

export function belongsToJobTransporter(record, job) {
  return record.transporterId === job.transporterId;
}

/** `job`, with the scope of those who are told about `record`. The job's transporter is not told of another's. */
export function getRecordScope(job, record) {
  return belongsToJobTransporter(record, job)
    ? job
    : { ...job, transporterId: record.transporterId, driverId: null };
}

/** A write may refer to a record that the user can see, or, as a previous driver, to their own. */
export function canReferToRecord(user, job, record, authorId) {
  return authorId === user.id || (isJobVisible(job, user) && isRecordVisible(record, user));
}

import { VEHICLE_FIELDS } from '../../domain/jobs/changes.js';
import { getRecordFilter } from '../../domain/visibility.js';
import { selectUserName } from '../accounts/userNames.js';

/** The contract's `JobChange`, oldest first. */
export function listJobChanges(db, user, jobId) {
  return db('jobChanges as changes')
    .join('users as authors', 'authors.id', 'changes.byUserId')
    .where({ jobId, ...getRecordFilter(user, 'changes') })
    .orderBy('sequenceNumber')
    .select('changes.id', 'field', 'oldValue', 'newValue', 'byUserId', 'at', 'isAfterDeparture')
    .select({ byUserName: selectUserName(db, user, 'authors') });
}

/**
 * @param {{ field: string, oldValue: unknown, newValue: unknown }[]} changes
 * @param {{ jobId: string, transporterId: string | null, byUserId: string, at: Date }} commonFields
 */
export async function insertJobChanges(db, changes, commonFields) {
  if (changes.length === 0) return;
  await db('jobChanges').insert(
    changes.map(({ field, oldValue, newValue }) => ({
      ...commonFields,
      field,
      oldValue: JSON.stringify(oldValue ?? null),
      newValue: JSON.stringify(newValue ?? null),
    })),
  );
}

/** Marks the edits that are later than `departureTime`, and returns the IDs of their authors. */
export async function markEditsAfterDeparture(db, job, departureTime) {
  const rows = await db('jobChanges')
    .where({ jobId: job.id, transporterId: job.transporterId })
    .where('at', '>', departureTime)
    .whereNotIn('field', VEHICLE_FIELDS)
    .update({ isAfterDeparture: true })
    .returning('byUserId');
  return [...new Set(rows.map((row) => row.byUserId))];
}

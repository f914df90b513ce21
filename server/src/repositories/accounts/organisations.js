export async function insertOrganisation(db, organisation) {
  const [row] = await db('organisations').insert(organisation).returning('*');
  return row;
}

export function listOrganisations(db) {
  return db('organisations').select('id', 'timeZone');
}

/** Locks the organisation's row until the transaction ends, so that job numbers are unique. */
export async function allocateJobNumber(transaction, orgId) {
  const [{ lastJobNumber }] = await transaction('organisations')
    .where({ id: orgId })
    .increment('lastJobNumber')
    .returning('lastJobNumber');
  return lastJobNumber;
}

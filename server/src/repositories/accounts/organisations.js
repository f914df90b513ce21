export async function insertOrganisation(db, organisation) {
  const [row] = await db('organisations').insert(organisation).returning('*');
  return row;
}

export function listOrganisations(db) {
  return db('organisations').select('id', 'timeZone');
}

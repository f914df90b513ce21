export async function pingDatabase(db) {
  await db.raw('select 1');
}

export async function deleteProofNotifications(db, proofId) {
  await db('notifications').where({ proofId }).delete();
}

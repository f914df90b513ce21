/** Returns the inserted rows, each with its recipient's `language`. */
export function insertNotifications(db, notifications) {
  return db
    .with('inserted', db('notifications').insert(notifications).returning('*'))
    .from('inserted')
    .join('users', 'users.id', 'inserted.userId')
    .select('inserted.*', 'users.language');
}

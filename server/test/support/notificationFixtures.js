/** The user's notifications of one kind, newest first. */
export async function fetchNotifications(user, kind) {
  const { body } = await user.client.get('/notifications').expect(200);
  return body.items.filter((notification) => notification.kind === kind);
}

/** The titles of all of the user's notifications, newest first. */
export async function fetchNotificationTitles(user) {
  const { body } = await user.client.get('/notifications').expect(200);
  return body.items.map(({ title }) => title);
}

/** The identifier of a system notification. A thread has one, so that its latest message replaces the previous. */
export function getNotificationTag({ id, target }) {
  return target.type === 'chat' ? `chat-${target.id}` : id;
}

/** The route that a tap opens for `user`. Each of these screens says so when its record is gone. */
export function getNotificationRoute({ jobId, target }, user) {
  switch (target.type) {
    case 'chat':
      return { name: 'Chat', params: { jobId } };
    case 'issue':
      return { name: 'Issue', params: { jobId, issueId: target.id } };
    case 'document':
      return { name: 'Document', params: { documentId: target.id } };
    case 'order':
      return { name: 'Order', params: { orderId: target.id } };
    case 'statement':
      return { name: 'Statement', params: { statementId: target.id } };
    case 'licence':
      return user.role === 'driver'
        ? { name: 'Tabs', params: { screen: 'Profile' } }
        : { name: 'User', params: { userId: target.id } };
    default:
      return { name: 'JobDetail', params: { jobId } };
  }
}

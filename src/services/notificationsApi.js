/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export function createNotificationsApi(httpClient) {
  /**
   * @param {import('./apiTypes').operations['listNotifications']['parameters']['query']} params
   * @returns {Promise<Schemas['NotificationPage']>}
   */
  async function listNotifications(params) {
    const response = await httpClient.get('/notifications', { params });
    return response.data;
  }

  /** @param {Schemas['NotificationAcknowledgement']['ids']} ids */
  async function acknowledgeNotifications(ids) {
    await httpClient.post('/notifications/acknowledge', { ids });
  }

  /** @param {string} notificationId */
  async function markNotificationRead(notificationId) {
    await httpClient.post(`/notifications/${notificationId}/read`);
  }

  /** @param {{ until?: string }} params */
  async function markAllNotificationsRead(params) {
    await httpClient.post('/notifications/read-all', undefined, { params });
  }

  /** @param {Schemas['PushTokenInput']['pushToken']} pushToken */
  async function setPushToken(pushToken) {
    await httpClient.put('/me/push-token', { pushToken });
  }

  return {
    listNotifications,
    acknowledgeNotifications,
    markNotificationRead,
    markAllNotificationsRead,
    setPushToken,
  };
}

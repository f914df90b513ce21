import { expect, test } from 'vitest';
import { seedNotificationStates } from '../../dev/seed/notifications.js';
import { sendFallbackSms } from '../../src/services/notifications/smsFallback.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

test('sends no SMS for an urgent notification that the development seed has acknowledged', async () => {
  const { db, smsGateway } = server.dependencies;
  const { driver } = await createJobFixture(server);
  const notification = await db('notifications').where({ userId: driver.id, isUrgent: true }).first();
  const previousSmsCount = smsGateway.listMessages().length;

  await seedNotificationStates(server.dependencies);
  await sendFallbackSms(server.dependencies, { notificationId: notification.id });

  expect(smsGateway.listMessages()).toHaveLength(previousSmsCount);
});

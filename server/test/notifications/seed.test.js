import { expect, test } from 'vitest';
import { seedDatabase } from '../../dev/seed/index.js';
import { sendFallbackSms } from '../../src/services/smsFallback.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

test("sends none of the development seed's urgent notifications by SMS", async () => {
  const { db, smsGateway } = server.dependencies;
  await seedDatabase(server.dependencies);
  const notificationIds = await db('notifications').where({ isUrgent: true }).pluck('id');

  for (const notificationId of notificationIds)
    await sendFallbackSms(server.dependencies, { notificationId });

  expect(notificationIds).not.toEqual([]);
  expect(smsGateway.listMessages()).toEqual([]);
});

import { seedDatabase } from '../../../server/dev/seed/index.js';
import { TEST_LOGINS } from '../../../server/dev/seed/users.js';
import { signInUser } from '../../../server/test/support/accountFixtures.js';
import { test as flowTest } from '../../support/test.js';

async function fetchLastGeolocation(driver) {
  const { body } = await driver.client.get('/jobs').query({ segment: 'in_progress' }).expect(200);
  const { lat, lng } = body.items.find((job) => job.lastPosition).lastPosition;
  return { latitude: lat, longitude: lng };
}

export const test = flowTest.extend({
  /** `{ admin, transporter, driver }` of the development seed. A capture that changes data uses its own fixtures. */
  seededUsers: [
    async ({ server }, provide) => {
      await seedDatabase(server.dependencies);
      const users = {};
      for (const { role, phone } of TEST_LOGINS) users[role] = await signInUser(server, phone);
      users.driver.geolocation = await fetchLastGeolocation(users.driver);
      await provide(users);
    },
    { scope: 'worker', timeout: 240_000 },
  ],
});

export const DARK_PHONE = { colorScheme: 'dark' };
export const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

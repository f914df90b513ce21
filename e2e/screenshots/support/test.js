import { seedDatabase } from '../../../server/dev/seed/index.js';
import { TEST_LOGINS } from '../../../server/dev/seed/people.js';
import { signInUser } from '../../../server/test/support/accountFixtures.js';
import { test as flowTest } from '../../support/test.js';

export const test = flowTest.extend({
  /** `{ admin, transporter, driver }` of the development seed. A capture that changes data uses its own fixtures. */
  seededUsers: [
    async ({ server }, provide) => {
      await seedDatabase(server.dependencies);
      const users = {};
      for (const { role, phone } of TEST_LOGINS) users[role] = await signInUser(server, phone);
      await provide(users);
    },
    { scope: 'worker', timeout: 240_000 },
  ],
});

export const DARK_PHONE = { colorScheme: 'dark' };
export const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
/** Context options by screenshot name suffix. */
export const PHONES = { '': {}, '-dark': DARK_PHONE, '-small': SMALL_PHONE };

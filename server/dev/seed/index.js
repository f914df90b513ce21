import { findActiveUserByPhone } from '../../src/repositories/accounts/users.js';
import { createAdjustableClock } from '../adjustableClock.js';
import { createSmsInbox } from '../smsInbox.js';
import { seedChats } from './chats.js';
import { seedDocuments } from './documents.js';
import { seedIssues } from './issues.js';
import { seedJobs } from './jobs.js';
import { seedNotificationStates } from './notifications.js';
import { seedOrders } from './orders.js';
import { seedPositions, seedUsualStops } from './positions.js';
import { seedReviewCases } from './reviewCases.js';
import { ADMIN, seedUsers } from './users.js';

/** Fills a development database through the real services, unless it already has the sample organisation. */
export async function seedDatabase(serverDependencies) {
  if (await findActiveUserByPhone(serverDependencies.db, ADMIN.phone)) return;

  // The seed moves its own clock, so that past jobs carry past times.
  const dependencies = {
    ...serverDependencies,
    clock: createAdjustableClock(),
    smsGateway: createSmsInbox(),
  };
  const users = await seedUsers(dependencies);
  await seedReviewCases(dependencies, users);
  const openJobs = await seedJobs(dependencies, users);
  await seedUsualStops(dependencies, users);
  await seedPositions(dependencies, openJobs);
  await seedIssues(dependencies, users, openJobs);
  await seedChats(dependencies, users, openJobs);
  await seedDocuments(dependencies, users, openJobs);
  await seedOrders(dependencies, users);
  await seedNotificationStates(dependencies);
}

import { findActiveUserByPhone } from '../../src/repositories/users.js';
import { createAdjustableClock } from '../adjustableClock.js';
import { createSmsInbox } from '../smsInbox.js';
import { seedChats } from './chats.js';
import { seedDocuments } from './documents.js';
import { seedIssues } from './issues.js';
import { seedJobs } from './jobs.js';
import { seedNotificationStates } from './notifications.js';
import { ADMIN, seedPeople } from './people.js';
import { seedPositions } from './positions.js';
import { seedReviewCases } from './reviewCases.js';

/** Fills a development database through the real services, unless it already has the sample organisation. */
export async function seedDatabase(serverDependencies) {
  if (await findActiveUserByPhone(serverDependencies.db, ADMIN.phone)) return;

  // The seed moves its own clock, so that past jobs carry past times.
  const dependencies = {
    ...serverDependencies,
    clock: createAdjustableClock(),
    smsGateway: createSmsInbox(),
  };
  const people = await seedPeople(dependencies);
  await seedReviewCases(dependencies, people);
  const openJobs = await seedJobs(dependencies, people);
  await seedPositions(dependencies, openJobs);
  await seedIssues(dependencies, people, openJobs);
  await seedChats(dependencies, people, openJobs);
  await seedDocuments(dependencies, people, openJobs);
  await seedNotificationStates(dependencies);
}

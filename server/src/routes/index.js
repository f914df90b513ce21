import { createAccountRouters } from './accounts/index.js';
import { createDeliveryRecordRouter } from './deliveryRecord.js';
import { createDocumentsRouter } from './documents.js';
import { createGeographyRouter } from './geography.js';
import { createHealthRouter } from './health.js';
import { createIssuesRouter } from './issues.js';
import { createJobsRouter } from './jobs.js';
import { createMediaRouter } from './media.js';
import { createMessagesRouter } from './messages.js';
import { createNotificationsRouter } from './notifications.js';
import { createOrderRouters } from './orders/index.js';
import { createProofsRouter } from './proofs.js';
import { createReportsRouter } from './reports.js';
import { createTrackingRouter } from './tracking.js';
import { createTrackingLinksRouter } from './trackingLinks.js';

export function createRouters(dependencies) {
  return [
    ...createAccountRouters(dependencies),
    createDeliveryRecordRouter(dependencies),
    createDocumentsRouter(dependencies),
    createGeographyRouter(dependencies),
    createHealthRouter(dependencies),
    createIssuesRouter(dependencies),
    createJobsRouter(dependencies),
    createMediaRouter(dependencies),
    createMessagesRouter(dependencies),
    createNotificationsRouter(dependencies),
    ...createOrderRouters(dependencies),
    createProofsRouter(dependencies),
    createReportsRouter(dependencies),
    createTrackingRouter(dependencies),
    createTrackingLinksRouter(dependencies),
  ];
}

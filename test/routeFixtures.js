import { randomUUID } from 'node:crypto';
import { buildJob, buildMessage, buildNotification, buildProof, buildUser } from './builders';
import { createTestRuntime, serveJobs } from './createTestRuntime';
import { buildDocument, serveDocuments } from './documentBuilders';
import { serveAccounts } from './fakeAccountServer';
import { buildPage } from './fakeServer';
import { buildVehicle, buildVehicleMap } from './mapFixtures';
import { serveOrders } from './orderFixtures';
import { buildIssue, buildProofDetail, serveIssues, serveProofReviews } from './reviewFixtures';

const BASE_JOB = buildJob({ status: 'en_route_to_offload', loadedWeightT: 34.18 });
export const PROOF = buildProof({ jobId: BASE_JOB.id });
export const ISSUE = buildIssue(BASE_JOB, { severity: 'low', photoKeys: [randomUUID()] });
export const JOB = { ...BASE_JOB, proofs: [PROOF], issues: [ISSUE] };
export const DELIVERED_JOB = buildJob({ ref: 'J-004790', status: 'delivered' });
export const MESSAGE = buildMessage({ jobId: JOB.id, photoKey: randomUUID() });
export const NOTIFICATION = buildNotification({ jobId: JOB.id, read: true });
export const DOCUMENT = buildDocument({ scope: 'job', jobId: JOB.id, jobRef: JOB.ref });
export const LISTED_USER = buildUser({ name: 'Zanele Khumalo' });

/** A runtime whose server has one record of each kind. */
export function createPopulatedRuntime() {
  const runtime = createTestRuntime();
  const { server } = runtime;
  serveJobs(server, [JOB, DELIVERED_JOB]);
  serveDocuments(server, [DOCUMENT]);
  serveIssues(server, [ISSUE]);
  serveOrders(server);
  serveAccounts(server, { users: [LISTED_USER] });
  serveProofReviews(server, [buildProofDetail(JOB, PROOF)]);
  server.setData(`GET /documents/${DOCUMENT.id}`, DOCUMENT);
  server.setData(`GET /jobs/${JOB.id}/messages`, buildPage([MESSAGE]));
  server.setData('GET /notifications', buildPage([NOTIFICATION], { unreadCount: 0 }));
  server.setData('GET /reports/deliveries', { jobCount: 0 });
  server.setData('GET /reports/deliveries/jobs', buildPage([DELIVERED_JOB]));
  server.setData('GET /sites', buildPage([JOB.loading]));
  server.setData('GET /vehicle-map', buildVehicleMap([buildVehicle({ jobId: JOB.id })]));
  return runtime;
}

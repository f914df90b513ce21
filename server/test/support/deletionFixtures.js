import dayjs from 'dayjs';
import { deleteDueUsers } from '../../src/services/accounts/deletion.js';
import { sendExpiryNotices } from '../../src/services/documents/expiryNotices.js';
import { createOrganisationFixture, createUserFixture, requestCode } from './accountFixtures.js';
import { createDocumentFixture } from './documentFixtures.js';
import { addIssue } from './issueFixtures.js';
import { addJob, fetchJob, postProof, postStatus } from './jobFixtures.js';
import { addMessage } from './messageFixtures.js';

export const LICENCE_NO = '4029 0001 7KDP';

export async function runDeletionAfterDays(server, dayCount) {
  server.dependencies.clock.advanceTime(dayCount * 24 * 60 * 60 * 1000);
  await deleteDueUsers(server.dependencies);
}

export async function deleteAccount(server, user) {
  await user.client.post('/me/deletion-request').expect(200);
  await runDeletionAfterDays(server, 14);
}

export function getNationalNumber({ phone }) {
  return phone.replace('+27', '');
}

/** A driver who has used every feature, and has typed their own name and phone wherever they could. */
export async function createDriverHistoryFixture(server, name) {
  const { transporter } = await createOrganisationFixture(server);
  const driver = await createUserFixture(server, transporter, { name });
  const job = await addJob({ transporter, driver }, { status: 'at_loading' });
  const text = `This is ${name}, call 0${getNationalNumber(driver)}`;
  const expiresOn = dayjs().add(20, 'day').format('YYYY-MM-DD');
  const position = { lat: -25.9, lng: 29.2, at: server.dependencies.clock.getCurrentTime() };

  await transporter.client
    .patch(`/users/${driver.id}`)
    .send({ licenceNo: LICENCE_NO, licenceExpiry: expiresOn })
    .expect(200);
  await driver.client
    .put('/me/push-token')
    .send({ pushToken: `Phone of ${name}` })
    .expect(200);
  await driver.client
    .post(`/jobs/${job.id}/positions`)
    .send({ positions: [position] })
    .expect(200);
  await postProof(driver, job, { note: text }).expect(201);
  await postStatus(driver, job, 'loaded', { note: text }).expect(200);
  await addIssue(driver, job, { text });
  await addMessage(driver, job, { text });
  await requestCode(server, driver.phone);
  const document = await createDocumentFixture({ transporter, driver }, 'driver', { title: name, expiresOn });
  await sendExpiryNotices(server.dependencies);
  return { transporter, driver, job: await fetchJob(transporter, job), document };
}

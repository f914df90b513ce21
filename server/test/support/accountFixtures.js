import { randomInt } from 'node:crypto';
import supertest from 'supertest';
import { createOrganisation } from '../../src/services/accounts/organisations.js';

let nextSubscriberNumber = randomInt(1_000_000, 4_000_000);

export function generatePhone() {
  nextSubscriberNumber += 1;
  return `+2783${nextSubscriberNumber}`;
}

export function createClient(server, token) {
  const client = supertest.agent(server.url);
  return token ? client.auth(token, { type: 'bearer' }) : client;
}

export async function requestCode(server, phone) {
  await createClient(server).post('/auth/request-code').send({ phone }).expect(204);
  return server.dependencies.smsGateway.getLatestCode(phone);
}

/** Returns the user's profile, plus `token` and an authenticated supertest `client`. */
export async function signInUser(server, phone) {
  const code = await requestCode(server, phone);
  const { body } = await createClient(server).post('/auth/verify').send({ phone, code }).expect(200);
  return { ...body.user, token: body.token, client: createClient(server, body.token) };
}

export async function createInvitationFixture(inviter, fields) {
  const invitation = { name: 'Sipho Mahlangu', phone: generatePhone(), role: 'driver', ...fields };
  const { body } = await inviter.client.post('/invitations').send(invitation).expect(201);
  return body;
}

/** Invites and signs in a user, by default a driver. */
export async function createUserFixture(server, inviter, fields) {
  const { phone } = await createInvitationFixture(inviter, fields);
  return signInUser(server, phone);
}

/** Creates an empty organisation and signs in its admin. */
export async function createAdminFixture(server, fields) {
  const { admin } = await createOrganisation(server.dependencies, {
    name: 'Highveld Minerals',
    adminName: 'Priya Naidoo',
    adminPhone: generatePhone(),
    country: 'ZA',
    timeZone: 'Africa/Johannesburg',
    ...fields,
  });
  return signInUser(server, admin.phone);
}

/** Adds a transporter with one transporter user and one driver. */
export async function createTransporterFixture(server, admin, transporterName = 'Ridgeway Haulage') {
  const transporter = await createUserFixture(server, admin, {
    name: 'Lerato Mokoena',
    role: 'transporter',
    transporterName,
  });
  return { transporter, driver: await createUserFixture(server, transporter) };
}

/** Returns `{ admin, transporter, driver }` of a new organisation. */
export async function createOrganisationFixture(server) {
  const admin = await createAdminFixture(server);
  return { admin, ...(await createTransporterFixture(server, admin)) };
}

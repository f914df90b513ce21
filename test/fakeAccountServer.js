import { randomUUID } from 'node:crypto';
import { buildPage } from './fakeServer';

export function buildInvitation(fields) {
  return {
    id: randomUUID(),
    name: 'Zanele Khumalo',
    phone: '+27835550177',
    role: 'driver',
    transporterName: 'Ridgeway Haulage',
    invitedBy: 'user-1',
    status: 'pending',
    createdAt: '2027-01-08T06:00:00.000Z',
    ...fields,
  };
}

/** Makes `server` list `users` by role and name, and serve each of them. */
export function serveAccounts(server, { users = [], invitations = [], transporters = [] }) {
  server.setHandler('GET /users', ({ params: { role, query = '' } }) => ({
    data: buildPage(users.filter((user) => user.role === role && user.name.includes(query))),
  }));
  for (const user of users) server.setData(`GET /users/${user.id}`, user);
  server.setData('GET /invitations', buildPage(invitations));
  server.setData('GET /transporters', buildPage(transporters));
}

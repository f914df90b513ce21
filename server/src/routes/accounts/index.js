import { createAuthRouter } from './auth.js';
import { createInvitationsRouter } from './invitations.js';
import { createProfileRouter } from './profile.js';
import { createTransportersRouter } from './transporters.js';
import { createUsersRouter } from './users.js';

export function createAccountRouters(dependencies) {
  return [
    createAuthRouter(dependencies),
    createInvitationsRouter(dependencies),
    createProfileRouter(dependencies),
    createTransportersRouter(dependencies),
    createUsersRouter(dependencies),
  ];
}

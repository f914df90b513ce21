import { ForbiddenError } from './errors.js';

export const STAFF_ROLES = ['admin', 'transporter'];

export function isStaff(user) {
  return STAFF_ROLES.includes(user.role);
}

export function assertRole(user, allowedRoles) {
  if (!allowedRoles.includes(user.role)) {
    throw new ForbiddenError(`Role "${user.role}" is not allowed; expected ${allowedRoles.join(' or ')}`);
  }
}

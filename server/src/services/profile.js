import { findProfile, updateUser } from '../repositories/users.js';

export function getProfile({ db }, user) {
  return findProfile(db, user.id);
}

export async function setPushToken({ db }, user, pushToken) {
  await updateUser(db, user.id, { pushToken });
  return findProfile(db, user.id);
}

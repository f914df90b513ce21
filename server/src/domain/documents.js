import { ValidationError } from './errors.js';
import { getExpiryState } from './expiry.js';
import { normalizeLine, normalizeRegistration } from './text.js';

const OWNER_FIELD_BY_SCOPE = { job: 'jobId', company: 'transporterId', driver: 'driverId' };

/** Returns the one ID that `input.scope` takes, such as `{ jobId }`. The default transporter is the user's own. */
export function resolveDocumentOwner(user, input) {
  const ownerField = OWNER_FIELD_BY_SCOPE[input.scope];
  const extraField = Object.values(OWNER_FIELD_BY_SCOPE).find(
    (field) => field !== ownerField && input[field],
  );
  if (extraField) {
    throw new ValidationError({ path: extraField, message: `must be absent for scope "${input.scope}"` });
  }

  const ownerId = input[ownerField] ?? (input.scope === 'company' ? user.transporterId : null);
  if (!ownerId) {
    throw new ValidationError({ path: ownerField, message: `is required for scope "${input.scope}"` });
  }
  return { [ownerField]: ownerId };
}

/** The fields that staff can edit, as they are stored. */
export function normalizeDocumentFields({ scope, title, type, expiresOn, vehicleReg }) {
  const registration = normalizeRegistration(vehicleReg);
  if (registration && scope !== 'company') {
    throw new ValidationError({ path: 'vehicleReg', message: `must be absent for scope "${scope}"` });
  }
  return {
    title: normalizeLine(title),
    type: normalizeLine(type),
    expiresOn: expiresOn || null,
    vehicleReg: registration,
  };
}

/** Converts a row to the contract's `Document`. */
export function toDocument({ sortKey, managingTransporterId, ...row }, currentDate) {
  return { ...row, ...getExpiryState(row.expiresOn, currentDate) };
}

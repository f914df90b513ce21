import { ApiError, ValidationError } from '../errors.js';
import { listValidProofs } from './summary.js';

export const MAX_WEIGHT_T = 200;
export const REQUIRED_PROOF_BY_STATUS = { loaded: 'weighbridge_bill', delivered: 'offloading_receipt' };

export function assertProofPresent(proofs, targetStatus) {
  const requiredType = REQUIRED_PROOF_BY_STATUS[targetStatus];
  if (requiredType && listValidProofs(proofs, requiredType).length === 0) {
    throw new ApiError(
      422,
      'proof_required',
      `Status "${targetStatus}" requires a proof of type "${requiredType}" that is not rejected`,
    );
  }
}

export function assertProofWeight({ type, weightT }) {
  if (weightT === null && type === 'weighbridge_bill') {
    throw new ValidationError({ path: 'weightT', message: 'is required for type "weighbridge_bill"' });
  }
  if (weightT !== null && (weightT <= 0 || weightT > MAX_WEIGHT_T)) {
    throw new ValidationError({
      path: 'weightT',
      message: `must be above 0 and at most ${MAX_WEIGHT_T} tonnes, received ${weightT}`,
    });
  }
}

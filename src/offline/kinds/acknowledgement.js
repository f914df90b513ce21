import { AppError } from '../../utils/errors';

/** An item leaves the queue only when the response carries its ID: a captive portal can send JSON too. */
export function assertAcknowledged(receivedId, expectedId) {
  if (receivedId !== expectedId) {
    throw new AppError(
      'unreachable',
      `Expected a response with ID "${expectedId}", received "${receivedId}"`,
    );
  }
}

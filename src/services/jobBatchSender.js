import { isClientError } from '../utils/errors';

/**
 * Creates the jobs of one form. Each driver keeps one job ID across attempts, so a retry after a lost response
 * creates no second job.
 */
export function createJobBatchSender({ api, generateId }) {
  const jobIdsByDriverId = new Map();
  // The job inputs of failed requests that the server may have stored.
  const unconfirmedInputs = [];

  function addJobId(assignment) {
    if (!jobIdsByDriverId.has(assignment.driverId)) jobIdsByDriverId.set(assignment.driverId, generateId());
    return { ...assignment, id: jobIdsByDriverId.get(assignment.driverId) };
  }

  function differsFromUnconfirmedInput(input) {
    return unconfirmedInputs.some(
      (earlierInput) =>
        earlierInput.id === input.id && JSON.stringify(earlierInput) !== JSON.stringify(input),
    );
  }

  /** Takes a `JobBatchInput` whose assignments have no `id`. */
  return async function sendJobBatch({ assignments: driverAssignments, ...sharedInput }) {
    const assignments = driverAssignments.map(addJobId);
    const inputs = assignments.map((assignment) => ({ ...sharedInput, ...assignment }));

    try {
      const { items } = await api.jobs.createJobBatch({ ...sharedInput, assignments });
      // The server ignores the fields of a repeated ID, so changes made between attempts are sent as edits.
      const changedInputs = inputs.filter(differsFromUnconfirmedInput);
      await Promise.all(changedInputs.map(({ id, ...changes }) => api.jobs.editJob(id, changes)));
      return items;
    } catch (error) {
      if (!isClientError(error)) unconfirmedInputs.push(...inputs);
      throw error;
    }
  };
}

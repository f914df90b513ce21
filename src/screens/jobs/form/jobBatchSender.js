import { i18n } from '../../../i18n';
import { isClientError } from '../../../utils/errors';

/**
 * Creates the jobs of one form. A request whose response is lost may have been stored, so a retry reconciles the
 * server with the form: each driver keeps their job ID, changes become edits, and a removed driver's job is cancelled.
 */
export function createJobBatchSender({ api, generateId }) {
  let previousAssignments = [];
  // The job inputs of every request that the server did not refuse.
  const sentInputs = [];

  function addJobId(assignment) {
    const previousAssignment = previousAssignments.find(({ driverId }) => driverId === assignment.driverId);
    return { ...assignment, id: previousAssignment?.id ?? generateId() };
  }

  function differsFromSentInput(input) {
    return sentInputs.some(
      (sentInput) => sentInput.id === input.id && JSON.stringify(sentInput) !== JSON.stringify(input),
    );
  }

  // The server ignores the fields of a repeated ID.
  function editChangedJobs(inputs) {
    const changedInputs = inputs.filter(differsFromSentInput);
    return Promise.all(changedInputs.map(({ id, orderId, ...changes }) => api.jobs.editJob(id, changes)));
  }

  /** Resolves with null when the server never stored the job. */
  function cancelJob(jobId) {
    const note = i18n.t('dispatch.form.removedDriverNote');
    return api.jobs.changeJobStatus(jobId, { to: 'cancelled', note }).catch((error) => {
      if (error.code === 'not_found') return null;
      throw error;
    });
  }

  async function cancelRemovedJobs(inputs) {
    const removedJobIds = new Set(sentInputs.map(({ id }) => id));
    for (const { id } of inputs) removedJobIds.delete(id);
    return (await Promise.all([...removedJobIds].map(cancelJob))).filter(Boolean);
  }

  /** Takes a `JobBatchInput` whose assignments have no `id`. Resolves with `{ assignedJobs, cancelledJobs }`. */
  return async function sendJobBatch({ assignments: driverAssignments, ...sharedInput }) {
    const assignments = driverAssignments.map(addJobId);
    const inputs = assignments.map((assignment) => ({ ...sharedInput, ...assignment }));
    previousAssignments = assignments;

    const { items } = await api.jobs.createJobBatch({ ...sharedInput, assignments }).catch((error) => {
      if (!isClientError(error)) sentInputs.push(...inputs);
      throw error;
    });
    sentInputs.push(...inputs);
    await editChangedJobs(inputs);
    return { assignedJobs: items, cancelledJobs: await cancelRemovedJobs(inputs) };
  };
}

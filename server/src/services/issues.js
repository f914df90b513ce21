import { randomUUID } from 'node:crypto';
import { getOptionalLocation } from '../domain/geography/geometry.js';
import { summarizeIssues } from '../domain/issues.js';
import { assertRole, STAFF_ROLES } from '../domain/roles.js';
import { normalizeOptionalText } from '../domain/text.js';
import { getRecordScope } from '../domain/visibility.js';
import {
  countUnresolvedIssues,
  findIssueRow,
  getOwnIssue,
  getVisibleIssue,
  insertIssue,
  listIssueRows,
  selectIssuePage,
  updateIssue,
} from '../repositories/issues.js';
import { lockJob, updateJob } from '../repositories/jobs/jobs.js';
import { listStaffViewerIds } from '../repositories/notifications/recipients.js';
import { publishJobAfterCommit } from './jobs/modifyJob.js';
import { addJobRecord } from './jobs/records.js';
import { clearIssueNotifications } from './notifications/clearing.js';
import { notifyAboutJob } from './notifications/notifications.js';

/** Recomputes the fields of a locked job that derive from its issues. */
export async function refreshIssueSummary(transaction, job, updatedAt) {
  await updateJob(transaction, job.id, {
    ...summarizeIssues(job, await listIssueRows(transaction, job.id)),
    updatedAt,
  });
}

async function notifyStaffOfIssue(
  dependencies,
  transaction,
  reporter,
  { job, assignment },
  { id, category, severity },
) {
  const staffIds = await listStaffViewerIds(transaction, getRecordScope(job, assignment));
  const recipientIds = staffIds.filter((staffId) => staffId !== reporter.id);
  await notifyAboutJob(dependencies, transaction, job, recipientIds, {
    kind: 'issue_update',
    target: { type: 'issue', id },
    template: `issueReported.${severity}`,
    parameters: { category, vehicleReg: assignment.vehicleReg ?? '–', reporterName: reporter.name },
    subjectUserId: reporter.id,
    isUrgent: severity === 'critical',
  });
}

export async function reportIssue(dependencies, user, jobId, { id = randomUUID(), ...input }) {
  await addJobRecord(dependencies, user, { ...input, jobId }, async (transaction, owner) => {
    const { job, assignment, capturedAt, receivedAt } = owner;
    if ((await findIssueRow(transaction, jobId, id))?.createdBy === user.id) return;

    const issue = await insertIssue(transaction, {
      id,
      jobId,
      assignmentId: assignment.id,
      transporterId: assignment.transporterId,
      category: input.category,
      severity: input.severity,
      text: input.text?.trim() ?? '',
      createdBy: user.id,
      createdAt: capturedAt,
      receivedAt,
      ...getOptionalLocation(input),
    });
    await notifyStaffOfIssue(dependencies, transaction, user, owner, issue);
    await refreshIssueSummary(transaction, job, receivedAt);
  });
  return getOwnIssue(dependencies.db, user, id);
}

export async function listIssues({ db }, user, criteria) {
  assertRole(user, STAFF_ROLES);
  const [page, counts] = await Promise.all([
    selectIssuePage(db, user, criteria),
    countUnresolvedIssues(db, user),
  ]);
  return { ...page, ...counts };
}

export function getIssue({ db }, user, issueId) {
  return getVisibleIssue(db, user, issueId);
}

/** The reporter, and the driver of the issue's assignment while they still have the job. */
function listUpdateRecipientIds(job, issue, actor) {
  const recipientIds = new Set([issue.createdBy]);
  if (issue.driverId === job.driverId) recipientIds.add(issue.driverId);
  recipientIds.delete(actor.id);
  return [...recipientIds];
}

/** A status never moves backwards, so a repeated or late request has no effect. */
async function changeIssueStatus(dependencies, user, issueId, changes) {
  const { db, clock } = dependencies;
  const { jobId } = await getVisibleIssue(db, user, issueId);
  assertRole(user, STAFF_ROLES);

  // Not `modifyJob`, because the issue's transporter may have lost the job.
  await db.transaction(async (transaction) => {
    const job = await lockJob(transaction, jobId);
    const issue = await getVisibleIssue(transaction, user, issueId);
    if (issue.status === changes.status || issue.status === 'resolved') return;

    await updateIssue(transaction, issue.id, changes);
    if (changes.status === 'resolved') await clearIssueNotifications(dependencies, transaction, issue);
    await notifyAboutJob(dependencies, transaction, job, listUpdateRecipientIds(job, issue, user), {
      kind: 'issue_update',
      target: { type: 'issue', id: issue.id },
      template: changes.resolutionNote ? 'issueUpdated.resolvedWithNote' : `issueUpdated.${changes.status}`,
      parameters: { category: issue.category, note: changes.resolutionNote },
    });
    await refreshIssueSummary(transaction, job, clock.getCurrentTime());
    publishJobAfterCommit(dependencies, transaction, getRecordScope(job, issue));
  });
  return getVisibleIssue(db, user, issueId);
}

export function acknowledgeIssue(dependencies, user, issueId) {
  return changeIssueStatus(dependencies, user, issueId, {
    status: 'acknowledged',
    acknowledgedBy: user.id,
    acknowledgedAt: dependencies.clock.getCurrentTime(),
  });
}

export function resolveIssue(dependencies, user, issueId, { note } = {}) {
  return changeIssueStatus(dependencies, user, issueId, {
    status: 'resolved',
    resolvedBy: user.id,
    resolvedAt: dependencies.clock.getCurrentTime(),
    resolutionNote: normalizeOptionalText(note),
  });
}

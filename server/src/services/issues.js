import { randomUUID } from 'node:crypto';
import { resolveDeviceTime } from '../domain/deviceTime.js';
import { getOptionalLocation } from '../domain/geography/geometry.js';
import { summarizeIssues } from '../domain/issues.js';
import { assertRole, STAFF_ROLES } from '../domain/roles.js';
import { normalizeOptionalText } from '../domain/text.js';
import {
  countUnresolvedIssues,
  findIssueRow,
  getVisibleIssue,
  insertIssue,
  listIssueRows,
  selectIssuePage,
  updateIssue,
} from '../repositories/issues.js';
import { updateJob } from '../repositories/jobs/jobs.js';
import { listIssueRecipientIds } from '../repositories/notifications/recipients.js';
import { modifyJob } from './jobs/modifyJob.js';
import { notifyAboutJob, notifyDriver } from './notifications/notifications.js';

/** Recomputes the fields of a locked job that derive from its issues. */
async function refreshIssueSummary(transaction, jobId, updatedAt) {
  const summary = summarizeIssues(await listIssueRows(transaction, jobId));
  return updateJob(transaction, jobId, { ...summary, updatedAt });
}

async function notifyStaffOfIssue(dependencies, transaction, reporter, job, { id, category, severity }) {
  const recipientIds = await listIssueRecipientIds(transaction, job, reporter.id);
  await notifyAboutJob(dependencies, transaction, job, recipientIds, {
    kind: 'issue_update',
    target: { type: 'issue', id },
    template: `issueReported.${severity}`,
    parameters: { category, vehicleReg: job.vehicleReg, reporterName: reporter.name },
    subjectUserId: reporter.id,
    isUrgent: severity === 'critical',
  });
}

export async function reportIssue(dependencies, user, jobId, { id = randomUUID(), ...input }) {
  const { db, clock } = dependencies;
  const receivedAt = clock.getCurrentTime();

  await modifyJob(dependencies, user, jobId, async (transaction, currentJob) => {
    if (await findIssueRow(transaction, jobId, id)) return currentJob;

    const issue = await insertIssue(transaction, {
      id,
      jobId,
      category: input.category,
      severity: input.severity,
      text: input.text?.trim() ?? '',
      createdBy: user.id,
      createdAt: resolveDeviceTime(input.at, receivedAt),
      receivedAt,
      ...getOptionalLocation(input),
    });
    await notifyStaffOfIssue(dependencies, transaction, user, currentJob, issue);
    return refreshIssueSummary(transaction, jobId, receivedAt);
  });
  return getVisibleIssue(db, user, id);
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

/** A status never moves backwards, so a repeated or late request has no effect. */
async function changeIssueStatus(dependencies, user, issueId, changes) {
  const { db, clock } = dependencies;
  const { jobId } = await getVisibleIssue(db, user, issueId);
  assertRole(user, STAFF_ROLES);

  await modifyJob(dependencies, user, jobId, async (transaction, currentJob) => {
    const { id, category, status } = await findIssueRow(transaction, jobId, issueId);
    if (status === changes.status || status === 'resolved') return currentJob;

    await updateIssue(transaction, id, changes);
    await notifyDriver(dependencies, transaction, currentJob, {
      kind: 'issue_update',
      target: { type: 'issue', id },
      template: `issueUpdated.${changes.status}`,
      parameters: { category },
    });
    return refreshIssueSummary(transaction, jobId, clock.getCurrentTime());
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

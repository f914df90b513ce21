import { ConflictError, ForbiddenError } from './errors.js';
import { belongsToJobTransporter } from './visibility.js';

export const MAX_ISSUE_PHOTO_COUNT = 3;

export function assertPhotoAllowed(issue, user) {
  if (issue.createdBy !== user.id) {
    throw new ForbiddenError(`Only the reporter of issue "${issue.id}" may add photos to it`);
  }
  if (issue.photoKeys.length >= MAX_ISSUE_PHOTO_COUNT) {
    throw new ConflictError(
      'too_many_photos',
      `Issue "${issue.id}" already has ${MAX_ISSUE_PHOTO_COUNT} photos`,
    );
  }
}

/** The column of `jobs` that holds the contract's `openIssue` for `user`. */
export function getOpenIssueColumn(user) {
  return user.role === 'admin' ? 'jobs.openIssue' : 'jobs.transporterOpenIssue';
}

function toOpenIssue(issue) {
  return issue ? { category: issue.category, severity: issue.severity } : null;
}

/** The job fields that derive from its issues. `issues` is ordered most urgent first. */
export function summarizeIssues(job, issues) {
  const unresolvedIssues = issues.filter((issue) => issue.status !== 'resolved');
  return {
    openIssueCount: unresolvedIssues.length,
    openIssue: toOpenIssue(unresolvedIssues[0]),
    transporterOpenIssue: toOpenIssue(unresolvedIssues.find((issue) => belongsToJobTransporter(issue, job))),
  };
}

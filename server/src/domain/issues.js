import { ConflictError, ForbiddenError } from './errors.js';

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

/** The job fields that derive from its issues. `issues` is ordered most urgent first. */
export function summarizeIssues(issues) {
  const unresolvedIssues = issues
    .filter((issue) => issue.status !== 'resolved')
    .map(({ category, severity }) => ({ category, severity }));
  return { openIssueCount: unresolvedIssues.length, openIssue: unresolvedIssues[0] ?? null };
}

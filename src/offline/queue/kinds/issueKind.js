import { ISSUE_SEVERITIES } from '../../../domain/issues';
import { updateCachedJob } from '../../../queries/jobs';
import { assertAcknowledged } from './transport';

function addIssueToJob(job, issue) {
  if (job.issues.some(({ id }) => id === issue.id)) return job;

  const { category, severity } = issue;
  const isMostSevere =
    ISSUE_SEVERITIES.indexOf(severity) >= ISSUE_SEVERITIES.indexOf(job.openIssue?.severity);
  return {
    ...job,
    issues: [issue, ...job.issues],
    openIssue: isMostSevere ? { category, severity } : job.openIssue,
  };
}

/** Payload: `{ category, severity, text, lat, lng }`. */
export const issueKind = {
  async sendItem({ api, queryClient }, { id, jobId, transporterId, at, payload }, { signal }) {
    const issue = await api.issues.reportIssue(jobId, { id, transporterId, at, ...payload }, { signal });
    assertAcknowledged(issue.id, id);
    await updateCachedJob(queryClient, jobId, (job) => addIssueToJob(job, issue));
    return { isHandedIn: issue.isHandedIn };
  },

  applyToJob(job, item) {
    const { id, jobId, at, payload } = item;
    return addIssueToJob(job, {
      id,
      jobId,
      ...payload,
      photoKeys: [],
      status: 'open',
      createdAt: at,
      queueItem: item,
    });
  },
};

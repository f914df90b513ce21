import { useTranslation } from 'react-i18next';
import JobLoader from '../../components/jobs/JobLoader';
import MissingJobRecord from '../../components/jobs/MissingJobRecord';
import NavigationBar from '../../components/NavigationBar';
import PendingRecordScreen from '../../components/PendingRecordScreen';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { formatJobSubtitle } from '../../domain/jobText';
import { useIssue } from '../../hooks/useIssues';
import { useIsDriver } from '../../hooks/useSession';

function TransferredIssueLoader({ issueId, title, children }) {
  const { t } = useTranslation();
  const { issue, error, refetch } = useIssue(issueId);
  if (issue) return children(issue, undefined, refetch);
  return (
    <PendingRecordScreen
      title={title}
      missingIcon="warning-outline"
      missingTitle={t('issues.missingTitle')}
      error={error}
      onRetry={refetch}
    />
  );
}

/**
 * Renders `children(issue, job, refetch)` once the issue is available. Staff keep an issue whose job has moved to
 * another transporter, and `job` is then undefined.
 */
export default function IssueLoader({ jobId, issueId, title, children }) {
  const { t } = useTranslation();
  const isDriver = useIsDriver();

  function renderIssue(job, refetch) {
    const issue = job.issues.find(({ id }) => id === issueId);
    if (issue) return children(issue, job, refetch);
    return (
      <Screen header={<NavigationBar title={title} subtitle={formatJobSubtitle(job)} />}>
        <ScrollBody onRefresh={refetch}>
          <MissingJobRecord jobId={jobId} icon="warning-outline" title={t('issues.missingTitle')} />
        </ScrollBody>
      </Screen>
    );
  }

  const transferredIssue = !isDriver && (
    <TransferredIssueLoader issueId={issueId} title={title}>
      {children}
    </TransferredIssueLoader>
  );
  return (
    <JobLoader jobId={jobId} title={title} unavailableScreen={transferredIssue}>
      {renderIssue}
    </JobLoader>
  );
}

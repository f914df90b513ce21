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
  const query = useIssue(issueId);
  if (query.data) return children(query.data, undefined, query);
  return (
    <PendingRecordScreen
      title={title}
      missingIcon="warning-outline"
      missingTitle={t('issues.missingTitle')}
      error={query.error}
      onRetry={query.refetch}
    />
  );
}

/**
 * Renders `children(issue, job, query)` once the issue is available. Staff keep an issue whose job has moved to
 * another transporter, and `job` is then undefined.
 */
export default function IssueLoader({ jobId, issueId, title, children }) {
  const { t } = useTranslation();
  const isDriver = useIsDriver();

  function renderIssue(job, query) {
    const issue = job.issues.find(({ id }) => id === issueId);
    if (issue) return children(issue, job, query);
    return (
      <Screen header={<NavigationBar title={title} subtitle={formatJobSubtitle(job)} />}>
        <ScrollBody onRefresh={query.refetch}>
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

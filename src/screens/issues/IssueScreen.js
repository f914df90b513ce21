import { useTranslation } from 'react-i18next';
import UnsentIssueAlert from '../../components/issues/UnsentIssueAlert';
import JobLoader from '../../components/jobs/JobLoader';
import MissingJobRecord from '../../components/jobs/MissingJobRecord';
import NavigationBar from '../../components/NavigationBar';
import QueueItemStatus from '../../components/queue/QueueItemStatus';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { Notice } from '../../components/ui';
import { isCriticalIssueUnsent } from '../../domain/issues';
import { formatJobSubtitle } from '../../domain/jobText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsDriver } from '../../hooks/useSession';
import IssueActions from './IssueActions';
import IssueDescription from './IssueDescription';
import IssueHistory from './IssueHistory';
import IssueJob from './IssueJob';
import IssueLocation from './IssueLocation';

function IssueSections({ job, issue }) {
  const { t } = useTranslation();
  const isDriver = useIsDriver();
  const isOnline = useIsOnline();
  const { queueItem } = issue;

  return (
    <>
      {isCriticalIssueUnsent(issue, isOnline) && <UnsentIssueAlert job={job} issue={issue} />}
      {queueItem && <QueueItemStatus item={queueItem} />}
      {isDriver && !queueItem && issue.status !== 'resolved' && (
        <Notice
          tone="success"
          text={t(`issues.progress.${issue.status}`, { name: issue.acknowledgedByName })}
        />
      )}
      <IssueDescription issue={issue} />
      <IssueJob job={job} />
      <IssueLocation job={job} issue={issue} />
      {!queueItem && <IssueHistory issue={issue} />}
    </>
  );
}

/** Params: `jobId` and `issueId`. */
export default function IssueScreen({ route }) {
  const { t } = useTranslation();
  const isDriver = useIsDriver();
  const { jobId, issueId } = route.params;

  function renderIssue(job, refetch) {
    const issue = job.issues.find(({ id }) => id === issueId);
    const canAct = !isDriver && issue && issue.status !== 'resolved';

    return (
      <Screen
        header={<NavigationBar title={t('issues.title')} subtitle={formatJobSubtitle(job)} />}
        footer={canAct && <IssueActions key={issue.id} issue={issue} />}
      >
        <ScrollBody onRefresh={refetch}>
          {issue ? (
            <IssueSections job={job} issue={issue} />
          ) : (
            <MissingJobRecord jobId={jobId} icon="warning-outline" title={t('issues.missingTitle')} />
          )}
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <JobLoader jobId={jobId} title={t('issues.title')}>
      {renderIssue}
    </JobLoader>
  );
}

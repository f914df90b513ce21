import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import UnsentIssueAlert from '../../components/issues/UnsentIssueAlert';
import NavigationBar from '../../components/NavigationBar';
import QueueItemStatus from '../../components/queue/QueueItemStatus';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import StaleDataNotice from '../../components/StaleDataNotice';
import { Notice } from '../../components/ui';
import { isCriticalIssueUnsent } from '../../domain/issues';
import { formatJobSubtitle } from '../../domain/jobText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsDriver } from '../../hooks/useSession';
import IssueActions from './IssueActions';
import IssueDescription from './IssueDescription';
import IssueHistory from './IssueHistory';
import IssueJob from './IssueJob';
import IssueLoader from './IssueLoader';
import IssueLocation from './IssueLocation';
import IssueResolution from './IssueResolution';
import ResolveIssueSheet from './ResolveIssueSheet';

function IssueSections({ job, issue }) {
  const { t } = useTranslation();
  const isDriver = useIsDriver();
  const isOnline = useIsOnline();
  const { queueItem } = issue;

  return (
    <>
      {issue.status === 'resolved' && <IssueResolution issue={issue} />}
      {isCriticalIssueUnsent(issue, isOnline) && <UnsentIssueAlert job={job} issue={issue} />}
      {queueItem && <QueueItemStatus item={queueItem} />}
      {isDriver && !queueItem && issue.status !== 'resolved' && (
        <Notice
          tone="success"
          text={t(`issues.progress.${issue.status}`, { name: issue.acknowledgedByName })}
        />
      )}
      <IssueDescription issue={issue} />
      <IssueJob job={job} issue={issue} />
      <IssueLocation issue={issue} />
      {!queueItem && <IssueHistory issue={issue} />}
    </>
  );
}

/** `job` is undefined when it has moved to another transporter. */
function IssueDetail({ job, issue, query }) {
  const { t } = useTranslation();
  const canAct = !useIsDriver() && issue.status !== 'resolved';
  const [isResolving, setIsResolving] = useState(false);

  return (
    <Screen
      header={
        <NavigationBar title={t('issues.title')} subtitle={job ? formatJobSubtitle(job) : issue.jobRef} />
      }
      footer={canAct && <IssueActions issue={issue} onResolve={() => setIsResolving(true)} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <StaleDataNotice query={query} />
        <IssueSections job={job} issue={issue} />
      </ScrollBody>
      {isResolving && <ResolveIssueSheet issue={issue} job={job} onClose={() => setIsResolving(false)} />}
    </Screen>
  );
}

/** Params: `jobId` and `issueId`. */
export default function IssueScreen({ route }) {
  const { t } = useTranslation();
  const { jobId, issueId } = route.params;

  return (
    <IssueLoader jobId={jobId} issueId={issueId} title={t('issues.title')}>
      {(issue, job, query) => <IssueDetail key={issue.id} job={job} issue={issue} query={query} />}
    </IssueLoader>
  );
}

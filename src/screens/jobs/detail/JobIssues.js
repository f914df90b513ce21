import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IssueRow from '../../../components/issues/IssueRow';
import UnsentIssueAlert from '../../../components/issues/UnsentIssueAlert';
import { RowGroup, Touchable } from '../../../components/ui';
import { isCriticalIssueUnsent } from '../../../domain/issues';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** The job's unresolved issues, or with `isResolved` its resolved ones. It renders nothing when there are none. */
export default function JobIssues({ job, isResolved = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const issues = job.issues.filter((issue) => (issue.status === 'resolved') === isResolved);
  const unsentIssue = issues.find((issue) => isCriticalIssueUnsent(issue, isOnline));
  if (issues.length === 0) return null;

  return (
    <>
      {unsentIssue && <UnsentIssueAlert job={job} issue={unsentIssue} />}
      <RowGroup title={t(isResolved ? 'issues.resolvedTitle' : 'issues.listTitle')}>
        {issues.map((issue) => (
          <Touchable
            key={issue.id}
            onPress={() => navigation.navigate('Issue', { jobId: job.id, issueId: issue.id })}
          >
            <IssueRow issue={issue} />
          </Touchable>
        ))}
      </RowGroup>
    </>
  );
}

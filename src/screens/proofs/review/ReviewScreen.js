import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Screen from '../../../components/Screen';
import TitleBar from '../../../components/TitleBar';
import { SegmentTabs, Text } from '../../../components/ui';
import { useToastsAtTop } from '../../../hooks/useFeedback';
import { useIssueSummary } from '../../../hooks/useIssues';
import { useCanReviewProofs } from '../../../hooks/useProofReview';
import IssueList from '../../issues/IssueList';
import ProofQueue from './ProofQueue';
import { useProofQueue } from './useProofQueue';

function AdminReview({ segment, onSegmentChange }) {
  const { t } = useTranslation();
  const { unresolvedCount } = useIssueSummary();
  const isProofSegment = segment === 'proof';
  const isQueueVisible = useIsFocused() && isProofSegment;
  const queue = useProofQueue({ isVisible: isQueueVisible });
  useToastsAtTop(isQueueVisible);

  const tabs = [
    { value: 'proof', label: t('proofs.title'), count: queue.remainingCount },
    { value: 'issues', label: t('issues.listTitle'), count: unresolvedCount },
  ];
  const progress = isProofSegment && queue.remainingCount > 0 && (
    <Text color="textMuted">
      {t('review.progress', {
        number: queue.decidedCount + 1,
        total: queue.decidedCount + queue.remainingCount,
      })}
    </Text>
  );
  const titleBar = (
    <TitleBar title={t('tabs.Review')} actions={progress}>
      <SegmentTabs tabs={tabs} value={segment} onChange={onSegmentChange} />
    </TitleBar>
  );

  return <Screen header={titleBar}>{isProofSegment ? <ProofQueue queue={queue} /> : <IssueList />}</Screen>;
}

/** Params: optionally `segment`, 'proof' or 'issues'. A transporter has only the issues. */
export default function ReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const canReviewProofs = useCanReviewProofs();

  if (canReviewProofs) {
    return (
      <AdminReview
        segment={route.params?.segment ?? 'proof'}
        onSegmentChange={(segment) => navigation.setParams({ segment })}
      />
    );
  }
  return (
    <Screen header={<TitleBar title={t('issues.listTitle')} />}>
      <IssueList />
    </Screen>
  );
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Screen from '../../../components/Screen';
import TitleBar from '../../../components/TitleBar';
import { Badge, IconButton, SegmentTabs, Text } from '../../../components/ui';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useToastsAtTop } from '../../../hooks/useFeedback';
import { useIssueSummary } from '../../../hooks/useIssues';
import { useCanReviewProofs } from '../../../hooks/useProofReview';
import IssueList from '../../issues/IssueList';
import ProofQueue from './ProofQueue';
import { useProofQueue } from './useProofQueue';

// On a fast connection a review is stored sooner than this, and a badge would only flicker.
const SAVING_BADGE_DELAY_MS = 700;

function QueueProgress({ queue: { decidedCount, remainingCount, savingCount } }) {
  const { t } = useTranslation();
  const isSavingSlowly = useDebouncedValue(savingCount > 0, SAVING_BADGE_DELAY_MS) && savingCount > 0;

  if (isSavingSlowly) {
    return <Badge icon="cloud-upload-outline" label={t('review.saving.count', { count: savingCount })} />;
  }
  if (remainingCount <= 0) return null;
  return (
    <Text color="textMuted">
      {t('review.progress', { number: decidedCount + 1, total: decidedCount + remainingCount })}
    </Text>
  );
}

function AdminReview({ segment, onSegmentChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unresolvedCount } = useIssueSummary();
  const isProofSegment = segment === 'proof';
  const isQueueVisible = useIsFocused() && isProofSegment;
  const queue = useProofQueue({ isVisible: isQueueVisible });
  useToastsAtTop(isQueueVisible);

  const tabs = [
    { value: 'proof', label: t('proofs.title'), count: queue.remainingCount },
    { value: 'issues', label: t('issues.listTitle'), count: unresolvedCount },
  ];
  const proofActions = (
    <>
      <QueueProgress queue={queue} />
      <IconButton
        icon="git-compare-outline"
        tone="plain"
        label={t('tickets.title')}
        onPress={() => navigation.navigate('MatchTickets')}
      />
    </>
  );
  const titleBar = (
    <TitleBar title={t('tabs.Review')} actions={isProofSegment && proofActions}>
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

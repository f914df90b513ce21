import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ScrollBody from '../../../components/ScrollBody';
import StaleDataNotice from '../../../components/StaleDataNotice';
import { Button, Card, EmptyState, ErrorState, Row, Skeleton, SkeletonGroup } from '../../../components/ui';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useFileUri } from '../../../hooks/useMedia';
import { spacing } from '../../../theme/tokens';
import DecidedProof from './DecidedProof';
import DecisionButtons from './DecisionButtons';
import ProofInspector from './ProofInspector';
import { useProofDetail } from './useProofDecisions';

function ProofQueueSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={340} />
      <Card>
        <Skeleton width="50%" height={20} />
        <Skeleton width="65%" height={12} />
        <Row justify="space-between">
          {[0, 1, 2].map((index) => (
            <Skeleton key={index} width="30%" height={44} />
          ))}
        </Row>
      </Card>
      <Skeleton height={56} />
    </SkeletonGroup>
  );
}

function FilePrefetch({ file }) {
  useFileUri(file);
  return null;
}

function CurrentProof({ queue }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + spacing.sm;
  const proof = useProofDetail(queue.proof);
  const [lastDecision, setLastDecision] = useState(null);
  const isPending = proof.review === 'pending';

  const skipButton = isPending && queue.nextProof && (
    <Button variant="outline" size="pill" label={t('review.skip')} onPress={queue.skipProof} />
  );

  function decideProof(decidedProof, decision) {
    setLastDecision({ proof: decidedProof, review: decision.review });
    queue.decideProof(decidedProof, decision);
  }

  return (
    <>
      <ProofInspector
        isInQueue
        proof={proof}
        failure={queue.failure}
        viewerAction={skipButton}
        viewerOverlay={lastDecision && <DecidedProof key={lastDecision.proof.id} {...lastDecision} />}
      />
      <View style={[styles.buttons, { paddingBottom }]}>
        {isPending ? (
          <DecisionButtons proof={proof} failure={queue.failure} onDecide={decideProof} />
        ) : (
          <Button
            variant="secondary"
            icon="arrow-forward"
            label={t('review.next')}
            onPress={queue.dismissProof}
          />
        )}
      </View>
      {queue.nextProof && <FilePrefetch file={queue.nextProof} />}
    </>
  );
}

/** `queue` comes from useProofQueue. */
export default function ProofQueue({ queue }) {
  const { t } = useTranslation();
  const { proof, isLoaded, remainingCount, savingCount, error, refetch } = queue;
  if (proof) return <CurrentProof queue={queue} />;

  if (savingCount > 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon="cloud-upload-outline"
          title={t('review.saving.title', { count: savingCount })}
          message={t('review.saving.message')}
        />
      </ScrollBody>
    );
  }

  const isEmpty = isLoaded && remainingCount <= 0;
  const pendingState = error ? <ErrorState error={error} onRetry={refetch} /> : <ProofQueueSkeleton />;
  return (
    <ScrollBody onRefresh={refetch}>
      {isEmpty && <StaleDataNotice query={queue} />}
      {isEmpty ? (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('review.empty.title')}
          message={t('review.empty.message')}
        />
      ) : (
        pendingState
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
});

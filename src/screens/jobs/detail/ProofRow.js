import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Thumbnail from '../../../components/media/Thumbnail';
import ProofStateBadge from '../../../components/proofs/ProofStateBadge';
import QueueItemStatus from '../../../components/queue/QueueItemStatus';
import { ItemRow, Notice } from '../../../components/ui';
import { translateReason } from '../../../domain/reasons';
import { formatWeight } from '../../../domain/weights';
import { useQueueActions } from '../../../hooks/useQueue';
import { spacing } from '../../../theme/tokens';
import { formatTimestamp } from '../../../utils/dates';
import { joinDetails, preventLineBreaks } from '../../../utils/text';
import { describeProofOrigin } from '../../proofs/review/reviewText';

/** `hasAlternatives` is true when another proof of the same type has a weight. */
export default function ProofRow({ proof, hasAlternatives, onRetake }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queueActions = useQueueActions();
  const { queueItem } = proof;
  const originText = describeProofOrigin(proof);

  return (
    <View>
      <ItemRow
        leading={<Thumbnail file={proof} />}
        title={t(`proofs.type.${proof.type}`)}
        subtitle={joinDetails(
          proof.weightT && formatWeight(proof.weightT),
          hasAlternatives && proof.isCounted && t('proofs.counted'),
          proof.ticketNo && preventLineBreaks(t('proofs.ticket', { ticketNo: proof.ticketNo })),
          preventLineBreaks(formatTimestamp(proof.createdAt)),
        )}
        trailing={<ProofStateBadge proof={proof} />}
        onPress={() => navigation.navigate('Proof', { jobId: proof.jobId, proofId: proof.id })}
      />
      {queueItem && queueItem.uploadState !== 'queued' && (
        <View style={styles.detail}>
          <QueueItemStatus
            item={queueItem}
            action={{ label: t('common.retry'), onPress: () => queueActions.retryItem(queueItem) }}
          />
        </View>
      )}
      {originText && <Notice text={originText} style={styles.detail} />}
      {proof.review === 'rejected' && (
        <Notice
          tone={onRetake ? 'error' : 'plain'}
          text={translateReason(proof.rejectReason)}
          action={onRetake && { label: t('files.retake'), onPress: onRetake }}
          style={styles.detail}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { marginBottom: spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Thumbnail from '../../../components/media/Thumbnail';
import { Badge, ItemRow, RowGroup, Text } from '../../../components/ui';
import { formatWeight } from '../../../domain/weights';
import { formatTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

/** The job's other proofs of the same type, and which one's weight counts. */
export default function RelatedProofs({ proof }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!proof.relatedProofs?.length) return null;

  return (
    <RowGroup
      title={t('review.related.title')}
      action={
        proof.isCounted && (
          <Text variant="small" color="textMuted">
            {t('review.related.isCounted')}
          </Text>
        )
      }
    >
      {proof.relatedProofs.map((related) => (
        <ItemRow
          key={related.id}
          leading={<Thumbnail file={related} />}
          title={related.weightT ? formatWeight(related.weightT) : t('review.related.noWeight')}
          subtitle={joinDetails(
            t(related.review === 'pending' ? 'review.related.pending' : `proofs.review.${related.review}`),
            related.ticketNo,
            formatTimestamp(related.createdAt),
          )}
          trailing={related.isCounted ? <Badge tone="success" label={t('proofs.counted')} /> : undefined}
          onPress={() => navigation.push('Proof', { jobId: proof.jobId, proofId: related.id })}
        />
      ))}
    </RowGroup>
  );
}

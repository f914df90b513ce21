import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, ItemRow, Skeleton } from '../../../components/ui';
import { useJob } from '../../../hooks/useJob';
import { sizes, spacing } from '../../../theme/tokens';

/** The placeholder for the proofs or the events of a job that has `isHistoryMissing`. */
export default function MissingHistoryRow({ jobId }) {
  const { t } = useTranslation();
  const { error } = useJob(jobId);

  if (!error) {
    return (
      <View style={{ paddingVertical: spacing.md }}>
        <Skeleton height={sizes.iconTile} />
      </View>
    );
  }
  return (
    <ItemRow
      leading={<IconTile icon="cloud-offline-outline" tone="neutral" />}
      title={t('jobs.missingHistory.title')}
      subtitle={t('jobs.missingHistory.message')}
    />
  );
}

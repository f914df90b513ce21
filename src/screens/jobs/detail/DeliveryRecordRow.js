import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon, IconTile, ItemRow, RowGroup } from '../../../components/ui';
import { useDeliveryRecordExport } from '../../../hooks/useExports';
import { useTheme } from '../../../hooks/useTheme';

export default function DeliveryRecordRow({ job }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { shareExport, isExporting } = useDeliveryRecordExport(job);

  return (
    <RowGroup>
      <ItemRow
        leading={<IconTile icon="document-text-outline" />}
        title={t('reports.record.title')}
        subtitle={t('reports.record.hint')}
        trailing={
          isExporting ? (
            <ActivityIndicator aria-hidden color={colors.info} />
          ) : (
            <Icon name="share-outline" color="textMuted" />
          )
        }
        aria-busy={isExporting}
        disabled={isExporting}
        onPress={shareExport}
      />
    </RowGroup>
  );
}

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, IconTile, ItemRow, ProgressBar } from '../../components/ui';
import { useExport } from '../../hooks/useExports';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/tokens';

/** Downloads `file`, which is `{ apiPath, fileName, mime }`, and opens the share sheet. */
export default function ExportRow({ icon, title, subtitle, file }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { shareExport, isExporting, downloadedFraction } = useExport(file);
  const progressText =
    downloadedFraction > 0
      ? t('orders.export.downloading', { percent: Math.floor(downloadedFraction * 100) })
      : t('orders.export.preparing');

  return (
    <>
      <ItemRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={isExporting ? progressText : subtitle}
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
      {isExporting && downloadedFraction > 0 && (
        <View style={styles.progress}>
          <ProgressBar label={title} fraction={downloadedFraction} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: spacing.md },
});

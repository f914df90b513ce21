import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/ui';
import { useHasSatelliteView } from '../../../hooks/useAdapters';
import { spacing } from '../../../theme/tokens';

/** Switches a map between its standard and satellite views, if it has both. It is a child of MapFrame. */
export default function MapTypeChips({ isSatellite, onChange }) {
  const { t } = useTranslation();
  const hasSatelliteView = useHasSatelliteView();
  if (!hasSatelliteView) return null;

  return (
    <View role="radiogroup" aria-label={t('sites.mapTypes.label')} style={styles.chips}>
      <Chip label={t('sites.mapTypes.standard')} isSelected={!isSatellite} onPress={() => onChange(false)} />
      <Chip label={t('sites.mapTypes.satellite')} isSelected={isSatellite} onPress={() => onChange(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { position: 'absolute', top: spacing.md, left: spacing.lg, flexDirection: 'row', gap: spacing.sm },
});

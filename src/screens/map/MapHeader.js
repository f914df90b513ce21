import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import StatusBanners from '../../components/StatusBanners';
import { radii, spacing } from '../../theme/tokens';

/** The controls that float at the top of the Map tab, with the status banners below them. */
export default function MapHeader({ children }) {
  const paddingTop = useSafeAreaInsets().top + spacing.md;

  return (
    <View style={[styles.header, { paddingTop }]}>
      {children}
      <View style={styles.banners}>
        <StatusBanners />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  banners: { overflow: 'hidden', borderRadius: radii.field },
});

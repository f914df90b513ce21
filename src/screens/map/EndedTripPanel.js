import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import TripTotals from '../../components/map/TripTotals';
import { Text } from '../../components/ui';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTheme } from '../../hooks/useTheme';
import { radii, shadows, spacing } from '../../theme/tokens';
import StopList from './stops/StopList';
import StopsSheet from './stops/StopsSheet';

/** The totals and stops of an ended job, below its map. */
export default function EndedTripPanel({ job, layers: { totals, stops } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const [selectedStop, setSelectedStop] = useState(null);

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <TripTotals totals={totals} style={styles.totals} />
      <ScrollView tabIndex={0} contentContainerStyle={[styles.stops, { paddingBottom }]}>
        <StopList job={job} stops={stops} onSelect={setSelectedStop} />
        {stops.length === 0 && <Text color="textMuted">{t('map.trip.noStops')}</Text>}
      </ScrollView>
      {selectedStop && <StopsSheet initialStop={selectedStop} onClose={() => setSelectedStop(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '48%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  totals: { padding: spacing.xl, paddingBottom: spacing.md },
  stops: { paddingHorizontal: spacing.xl },
});

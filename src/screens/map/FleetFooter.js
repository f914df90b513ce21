import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, ItemRow } from '../../components/ui';
import { useBottomInset } from '../../hooks/useBottomInset';
import MapCard from './MapCard';

/** The bottom of the staff map with no vehicle selected. It accounts for the filter's vehicles that have no marker. */
export default function FleetFooter({ fleet, filter, onShowList }) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { counts, unlocatedCount, isComplete, matchingVehicles, outdatedSince } = fleet;

  if (!counts[filter] && !outdatedSince) {
    return (
      <MapCard style={styles.card}>
        <ItemRow
          leading={<IconTile icon="checkmark" tone="success" />}
          title={t(`map.vehicles.noMatch.${filter}`)}
        />
      </MapCard>
    );
  }
  if (unlocatedCount === 0) return <View style={[styles.spacer, { height: bottomInset }]} />;

  const title = t('map.vehicles.unlocated', { count: unlocatedCount });
  const vehicles = isComplete ? matchingVehicles.filter((vehicle) => !vehicle.lastPosition) : undefined;
  return (
    <MapCard style={styles.card}>
      <ItemRow
        leading={<IconTile icon="location-outline" tone="neutral" />}
        title={title}
        onPress={() => onShowList({ title, vehicles, criteria: { filter, hasPosition: false } })}
      />
    </MapCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  spacer: { pointerEvents: 'none' },
});

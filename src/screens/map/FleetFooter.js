import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, ItemRow } from '../../components/ui';
import { useBottomInset } from '../../hooks/useBottomInset';
import MapCard from './MapCard';

/** The bottom of the staff map with no vehicle selected. It accounts for the filter's vehicles that have no marker. */
export default function FleetFooter({ filter, vehicles, onShowList }) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const unlocatedVehicles = vehicles.filter((vehicle) => !vehicle.lastPosition);

  if (vehicles.length === 0) {
    return (
      <MapCard style={styles.card}>
        <ItemRow
          leading={<IconTile icon="checkmark" tone="success" />}
          title={t(`map.vehicles.noMatch.${filter}`)}
        />
      </MapCard>
    );
  }
  if (unlocatedVehicles.length === 0) return <View style={[styles.spacer, { height: bottomInset }]} />;

  const title = t('map.vehicles.unlocated', { count: unlocatedVehicles.length });
  return (
    <MapCard style={styles.card}>
      <ItemRow
        leading={<IconTile icon="location-outline" tone="neutral" />}
        title={title}
        onPress={() => onShowList({ title, vehicles: unlocatedVehicles })}
      />
    </MapCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  spacer: { pointerEvents: 'none' },
});

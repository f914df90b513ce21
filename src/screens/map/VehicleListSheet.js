import { useTranslation } from 'react-i18next';
import { Column, IconTile, ItemRow, Sheet, Text } from '../../components/ui';
import { joinDetails } from '../../utils/text';
import { getVehicleCondition } from './vehicleMarkers';

const MAX_ROW_COUNT = 50;
const TILES_BY_CONDITION = {
  normal: { icon: 'navigate-outline', tone: 'info' },
  late: { icon: 'time-outline', tone: 'warning' },
  noSignal: { icon: 'cloud-offline-outline', tone: 'neutral' },
  issue: { icon: 'warning-outline', tone: 'error' },
};

function VehicleListRow({ vehicle, onPress }) {
  const { t } = useTranslation();
  const condition = getVehicleCondition(vehicle);
  const conditionText = condition !== 'normal' && t(`map.vehicles.condition.${condition}`);

  return (
    <ItemRow
      leading={<IconTile {...TILES_BY_CONDITION[condition]} />}
      title={vehicle.vehicleReg}
      subtitle={joinDetails(t(`jobs.status.${vehicle.status}`), conditionText)}
      onPress={onPress}
    />
  );
}

/** Vehicles that have no separate marker: those at one site, or those with no position. */
export default function VehicleListSheet({ title, vehicles, onSelect, onClose }) {
  const { t } = useTranslation();
  const hiddenCount = vehicles.length - MAX_ROW_COUNT;

  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        {vehicles.slice(0, MAX_ROW_COUNT).map((vehicle) => (
          <VehicleListRow
            key={vehicle.driverId}
            vehicle={vehicle}
            onPress={() => onSelect(vehicle.driverId)}
          />
        ))}
      </Column>
      {hiddenCount > 0 && <Text color="textMuted">{t('map.vehicles.more', { count: hiddenCount })}</Text>}
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import { IconTile, ItemRow } from '../../components/ui';
import {
  CONDITION_APPEARANCES,
  formatCondition,
  formatTakeoverWait,
  listVehicleConditions,
} from '../../domain/map/vehicles';
import { joinDetails } from '../../utils/text';

const NORMAL_APPEARANCE = { icon: 'navigate-outline', tone: 'info' };

export default function VehicleListRow({ vehicle, onSelect }) {
  const { t } = useTranslation();
  const conditions = listVehicleConditions(vehicle);
  const statusText = vehicle.isAwaitingTakeover
    ? formatTakeoverWait(vehicle)
    : t(`jobs.status.${vehicle.status}`);

  return (
    <ItemRow
      leading={<IconTile {...(CONDITION_APPEARANCES[conditions[0]] ?? NORMAL_APPEARANCE)} />}
      title={joinDetails(vehicle.vehicleReg, vehicle.driverName)}
      subtitle={joinDetails(vehicle.jobRef, statusText, ...conditions.map(formatCondition))}
      onPress={() => onSelect(vehicle)}
    />
  );
}

import { Column, Sheet } from '../../components/ui';
import VehicleListRow from './VehicleListRow';

/** Vehicles that have no separate marker, by registration: those at one site, or those with no position. */
export default function VehicleListSheet({ title, vehicles, onSelect, onClose }) {
  const sortedVehicles = [...vehicles].sort((first, second) =>
    first.vehicleReg.localeCompare(second.vehicleReg),
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        {sortedVehicles.map((vehicle) => (
          <VehicleListRow key={vehicle.driverId} vehicle={vehicle} onSelect={onSelect} />
        ))}
      </Column>
    </Sheet>
  );
}

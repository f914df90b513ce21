import { useTranslation } from 'react-i18next';
import { useVehicleWarnings } from '../../hooks/useFleet';
import { toSearchKey } from '../../utils/text';
import { Notice } from '../ui';

function listRegistrations(vehicle) {
  return [vehicle?.vehicleReg, vehicle?.trailerReg].filter(
    (registration) => registration && toSearchKey(registration),
  );
}

/**
 * Why `vehicle`, which holds form values, may not suit `driverId`. `allVehicles` are requested together, and `jobId`
 * is the job that is being changed.
 */
export default function VehicleWarnings({ vehicle, allVehicles = [vehicle], driverId, jobId }) {
  const { t } = useTranslation();
  const warnings = useVehicleWarnings(allVehicles.flatMap(listRegistrations).map(toSearchKey)).filter(
    (warning) =>
      warning.type !== 'job_in_progress' || (warning.driverId !== driverId && warning.jobId !== jobId),
  );

  return listRegistrations(vehicle).map((registration) =>
    warnings
      .filter((warning) => warning.registration === toSearchKey(registration))
      .map(({ id, type, ...values }) => (
        <Notice
          key={id}
          tone="warning"
          text={t(`vehicleWarnings.${type}`, { ...values, registration: registration.trim().toUpperCase() })}
        />
      )),
  );
}

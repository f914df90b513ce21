import { useTranslation } from 'react-i18next';
import { listRegistrationKeys, listRegistrations } from '../../domain/documents';
import { useVehicleWarnings } from '../../hooks/useFleet';
import { toSearchKey } from '../../utils/text';
import { Notice } from '../ui';

/**
 * Why `vehicle`, which holds form values, may not suit `driverId`. Instances with the same `requestedKeys` share one
 * request. `jobId` is the job that is being changed.
 */
export default function VehicleWarnings({
  vehicle,
  requestedKeys = listRegistrationKeys([vehicle]),
  driverId,
  jobId,
}) {
  const { t } = useTranslation();
  const warnings = useVehicleWarnings(requestedKeys).filter(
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

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import VehicleWarnings from '../../../components/documents/VehicleWarnings';
import OfflineNotice from '../../../components/forms/OfflineNotice';
import { Chip, ConfirmSheet, Row } from '../../../components/ui';
import { hasReachedStatus, isBeforeDeparture } from '../../../domain/jobs';
import { useFeedback } from '../../../hooks/useFeedback';
import TransferNotice from '../../orders/jobs/TransferNotice';
import { useReassignJob } from '../useDispatch';
import VehicleFields from './VehicleFields';
import { buildAssignment, getJobVehicle, getLastVehicle } from './vehicleValues';

/** Confirms `driver` and the vehicle. With the job's current driver it changes only the vehicle. */
export default function ReassignSheet({ job: currentJob, driver, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  // The response updates the cached job before the sheet closes, which must not change its text.
  const [job] = useState(currentJob);
  const { mutate: reassignJob, isPending, error } = useReassignJob(job.id);

  const isSameDriver = driver.id === job.driverId;
  const isSameTransporter = driver.transporterId === job.transporterId;
  const vehicles = { same: getJobVehicle(job), last: getLastVehicle(driver) };
  // The load stays in its trailer.
  if (hasReachedStatus(job, 'loaded')) vehicles.last.trailerReg = vehicles.same.trailerReg;
  const hasOtherVehicle =
    isSameTransporter &&
    !isSameDriver &&
    Boolean(driver.lastVehicleReg) &&
    driver.lastVehicleReg !== job.vehicleReg;
  // After departure the new driver usually takes over the vehicle that is already on the road.
  const vehicle =
    !isSameTransporter || (hasOtherVehicle && isBeforeDeparture(job)) ? vehicles.last : vehicles.same;
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { vehicle } });
  const { vehicleReg, trailerReg } = useWatch({ control, name: 'vehicle' });

  const textPrefix = isSameDriver ? 'dispatch.reassign.vehicleChange' : 'dispatch.reassign.driverChange';
  const textValues = { ref: job.ref, name: driver.name, previousName: job.driverName };

  const submitForm = handleSubmit((values) =>
    reassignJob(
      { ...buildAssignment(driver, values.vehicle), originalDriverId: job.driverId },
      {
        onSuccess() {
          showSuccess(t(`${textPrefix}.saved`, textValues));
          onClose();
          navigation.goBack();
        },
      },
    ),
  );

  return (
    <ConfirmSheet
      title={t(`${textPrefix}.title`, textValues)}
      message={t(`${textPrefix}.message`, textValues)}
      confirmButton={{
        icon: 'checkmark',
        label: t(`${textPrefix}.submit`),
        isLoading: isPending,
        onPress: submitForm,
      }}
      error={error}
      onClose={onClose}
    >
      {hasOtherVehicle && (
        <Row canWrap role="radiogroup" aria-label={t('dispatch.reassign.vehicle.title')}>
          {Object.entries(vehicles).map(([source, offeredVehicle]) => (
            <Chip
              key={source}
              variant="suggestion"
              label={t(`dispatch.reassign.vehicle.${source}`)}
              isSelected={offeredVehicle.vehicleReg === vehicleReg}
              onPress={() => setValue('vehicle', offeredVehicle, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
      <VehicleFields control={control} name="vehicle" />
      {job.orderId && !isSameTransporter && <TransferNotice job={job} driver={driver} />}
      <VehicleWarnings vehicle={{ vehicleReg, trailerReg }} driverId={driver.id} jobId={job.id} />
      {!error && <OfflineNotice />}
    </ConfirmSheet>
  );
}

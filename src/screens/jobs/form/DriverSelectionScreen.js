import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DiscardSheet from '../../../components/forms/DiscardSheet';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import { Button, CountBadge, Notice } from '../../../components/ui';
import FreeDriverChips from '../../../components/users/FreeDriverChips';
import { MAX_JOB_BATCH_SIZE } from '../../../domain/limits';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import DriverPicker from '../drivers/DriverPicker';
import { getLastVehicle } from '../drivers/vehicleValues';
import { setFormValues } from './jobValues';

/** Chooses the job form's drivers. Without the param `canSelectMany`, one tap chooses a driver and returns. */
export default function DriverSelectionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { canSelectMany } = route.params;
  const jobForm = useFormContext();
  const [initialDrivers] = useState(() => jobForm.getValues('drivers'));
  const [selectedDrivers, setSelectedDrivers] = useState(initialDrivers);
  const discardGuard = useDiscardGuard(selectedDrivers !== initialDrivers);
  const isOverLimit = selectedDrivers.length > MAX_JOB_BATCH_SIZE;

  function toggleDriver(driver) {
    setSelectedDrivers((drivers) =>
      drivers.some(({ id }) => id === driver.id)
        ? drivers.filter(({ id }) => id !== driver.id)
        : [...drivers, driver],
    );
  }

  function saveDrivers(drivers) {
    const lastVehicles = Object.fromEntries(drivers.map((driver) => [driver.id, getLastVehicle(driver)]));
    setFormValues(jobForm, { vehicles: { ...lastVehicles, ...jobForm.getValues('vehicles') }, drivers });
    discardGuard.allowExit();
    navigation.goBack();
  }

  const header = canSelectMany ? (
    <NavigationBar title={t('dispatch.drivers.chooseMany')} subtitle={t('dispatch.drivers.oneJobEach')} />
  ) : (
    <NavigationBar title={t('dispatch.drivers.chooseOne')} />
  );
  const footer = canSelectMany && (
    <>
      {isOverLimit && (
        <Notice tone="error" text={t('dispatch.drivers.tooMany', { maxCount: MAX_JOB_BATCH_SIZE })} />
      )}
      <Button
        icon="checkmark"
        label={t('common.done')}
        isDisabled={isOverLimit}
        onPress={() => saveDrivers(selectedDrivers)}
      >
        <CountBadge tone="inverse" count={selectedDrivers.length} />
      </Button>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <DriverPicker
        canSelectMany={canSelectMany}
        header={
          canSelectMany ? (
            <FreeDriverChips selectedDrivers={selectedDrivers} onChange={setSelectedDrivers} />
          ) : undefined
        }
        selectedIds={selectedDrivers.map(({ id }) => id)}
        onPress={canSelectMany ? toggleDriver : (driver) => saveDrivers([driver])}
      />
      <DiscardSheet guard={discardGuard} />
    </Screen>
  );
}

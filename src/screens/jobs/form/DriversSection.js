import { useNavigation } from '@react-navigation/native';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import VehicleWarnings from '../../../components/documents/VehicleWarnings';
import { Button, IconTile, ItemRow, RowGroup } from '../../../components/ui';
import { listRegistrationKeys } from '../../../domain/documents';
import AssignmentCard from './AssignmentCard';
import FormSection from './FormSection';
import { setFormValues } from './jobValues';
import RowError from './RowError';

function AssignmentWarnings({ drivers, jobId }) {
  const vehicles = useWatch({ name: 'vehicles' });
  const requestedKeys = listRegistrationKeys(drivers.map(({ id }) => vehicles[id]));
  return drivers.map(({ id }) => (
    <VehicleWarnings
      key={id}
      vehicle={vehicles[id]}
      requestedKeys={requestedKeys}
      driverId={id}
      jobId={jobId}
    />
  ));
}

/** `jobId` is the job that is being edited. */
export default function DriversSection({ canSelectMany, jobId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useFormContext();
  const { field, fieldState } = useController({
    name: 'drivers',
    rules: { required: t('dispatch.drivers.required') },
  });
  const drivers = field.value;

  function openPicker() {
    navigation.navigate('DriverSelection', { canSelectMany });
  }

  function removeDriver(driver) {
    setFormValues(form, { drivers: drivers.filter(({ id }) => id !== driver.id) });
  }

  if (drivers.length === 0) {
    return (
      <FormSection title={t('dispatch.form.drivers', { count: 1 })}>
        <RowGroup>
          <>
            <ItemRow
              leading={<IconTile icon="people-outline" />}
              title={t('dispatch.drivers.chooseMany')}
              subtitle={t('dispatch.drivers.oneJobEach')}
              onPress={openPicker}
            />
            <RowError error={fieldState.error} />
          </>
        </RowGroup>
      </FormSection>
    );
  }

  // They precede a list of several cards, where they would otherwise be out of view.
  const warnings = <AssignmentWarnings drivers={drivers} jobId={jobId} />;

  return (
    <FormSection title={t('dispatch.form.drivers', { count: drivers.length })}>
      <RowError error={fieldState.error} />
      {drivers.length > 1 && warnings}
      {drivers.map((driver) => (
        <AssignmentCard
          key={driver.id}
          driver={driver}
          hasNamesake={drivers.some(({ id, name }) => id !== driver.id && name === driver.name)}
          onPress={openPicker}
          onRemove={canSelectMany ? () => removeDriver(driver) : undefined}
        />
      ))}
      {drivers.length === 1 && warnings}
      {canSelectMany && (
        <Button
          variant="link"
          size="medium"
          icon="add"
          label={t('dispatch.drivers.addMore')}
          onPress={openPicker}
        />
      )}
    </FormSection>
  );
}

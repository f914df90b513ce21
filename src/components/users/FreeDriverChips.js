import { useTranslation } from 'react-i18next';
import { getUserStatus } from '../../domain/users';
import { useFetchFreeDrivers } from '../../hooks/useFleet';
import { useTransporters } from '../../hooks/useUsers';
import { Chip, ChipRow, Column, GroupTitle } from '../ui';

/**
 * One chip for each transporter, which selects all of its free drivers or clears them.
 * `onChange` takes an updater of `selectedDrivers`.
 */
export default function FreeDriverChips({ selectedDrivers, onChange }) {
  const { t } = useTranslation();
  const transporters = (useTransporters().items ?? []).filter(({ freeDriverCount }) => freeDriverCount > 0);
  const { mutate: selectFreeDrivers } = useFetchFreeDrivers((freeDrivers) =>
    onChange((drivers) => [
      ...drivers,
      ...freeDrivers.filter(({ id }) => !drivers.some((driver) => driver.id === id)),
    ]),
  );
  if (transporters.length === 0) return null;

  function renderChip({ id, name, freeDriverCount }) {
    const isFreeDriver = (driver) => driver.transporterId === id && getUserStatus(driver) === 'free';
    const isSelected = selectedDrivers.filter(isFreeDriver).length >= freeDriverCount;
    const clearFreeDrivers = () => onChange((drivers) => drivers.filter((driver) => !isFreeDriver(driver)));
    return (
      <Chip
        key={id}
        role="checkbox"
        icon="checkmark-done"
        label={t('driverPicker.freeCount', { name, freeCount: freeDriverCount })}
        isSelected={isSelected}
        onPress={isSelected ? clearFreeDrivers : () => selectFreeDrivers(id)}
      />
    );
  }

  return (
    <Column gap="sm">
      <GroupTitle>{t('driverPicker.freeDrivers')}</GroupTitle>
      <ChipRow role="group" label={t('driverPicker.freeDrivers')}>
        {transporters.map(renderChip)}
      </ChipRow>
    </Column>
  );
}

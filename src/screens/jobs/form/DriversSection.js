import { useNavigation } from '@react-navigation/native';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Icon, IconTile, ItemRow, Row, RowGroup, Touchable } from '../../../components/ui';
import { useDriverRecord } from '../../../hooks/useDispatch';
import { sizes, spacing } from '../../../theme/tokens';
import DriverIdentity from '../drivers/DriverIdentity';
import VehicleFields from '../drivers/VehicleFields';
import FormSection from './FormSection';
import RowError from './RowError';

function AssignmentCard({ driver, onPress }) {
  const { control } = useFormContext();
  const driverRecord = useDriverRecord(driver);

  return (
    <Card style={{ gap: spacing.md }}>
      <Touchable onPress={onPress}>
        <Row gap="md" style={{ minHeight: sizes.touchTarget }}>
          <DriverIdentity driver={driverRecord} />
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Row>
      </Touchable>
      <VehicleFields control={control} name={`vehicles.${driver.id}`} />
    </Card>
  );
}

export default function DriversSection({ canSelectMany }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, fieldState } = useController({
    name: 'drivers',
    rules: { required: t('dispatch.drivers.required') },
  });
  const drivers = field.value;

  function openPicker() {
    navigation.navigate('DriverSelection', { canSelectMany });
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

  return (
    <FormSection title={t('dispatch.form.drivers', { count: drivers.length })}>
      <RowError error={fieldState.error} />
      {drivers.map((driver) => (
        <AssignmentCard key={driver.id} driver={driver} onPress={openPicker} />
      ))}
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

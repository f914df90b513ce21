import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, IconButton, Row, Touchable } from '../../../components/ui';
import { sizes, spacing } from '../../../theme/tokens';
import { formatPhone } from '../../../utils/phoneNumbers';
import { joinDetails } from '../../../utils/text';
import DriverIdentity from '../drivers/DriverIdentity';
import VehicleFields from '../drivers/VehicleFields';
import { useDriverRecord } from '../useDispatch';

/** One driver of the job form, with their vehicle. */
export default function AssignmentCard({ driver, hasNamesake, onPress, onRemove }) {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const driverRecord = useDriverRecord(driver);

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Touchable onPress={onPress} style={styles.driver}>
          <DriverIdentity
            driver={driverRecord}
            subtitle={
              hasNamesake && joinDetails(driverRecord.transporterName, formatPhone(driverRecord.phone ?? ''))
            }
          />
          {!onRemove && <Icon name="chevron-forward" size={18} color="textMuted" />}
        </Touchable>
        {onRemove && (
          <IconButton
            icon="close"
            color="textMuted"
            label={t('dispatch.drivers.remove', { name: driver.name })}
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </Row>
      <VehicleFields control={control} name={`vehicles.${driver.id}`} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  driver: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  removeButton: { marginRight: -spacing.md },
});

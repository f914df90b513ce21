import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FormTextField from '../../../components/forms/FormTextField';
import { Row } from '../../../components/ui';
import { MAX_REGISTRATION_LENGTH } from '../../../domain/limits';

/** Edits `vehicleReg` and `trailerReg` of the form value at `name`. */
export default function VehicleFields({ control, name }) {
  const { t } = useTranslation();
  const sharedProps = {
    control,
    maxLength: MAX_REGISTRATION_LENGTH,
    autoCapitalize: 'characters',
    autoCorrect: false,
    textVariant: 'bodyStrong',
    style: styles.field,
  };

  return (
    <Row align="flex-start">
      <FormTextField
        name={`${name}.vehicleReg`}
        label={t('jobs.details.vehicle')}
        requiredText={t('dispatch.drivers.vehicleRequired')}
        {...sharedProps}
      />
      <FormTextField name={`${name}.trailerReg`} label={t('dispatch.drivers.trailer')} {...sharedProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});

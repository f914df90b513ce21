import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import FormTextField from '../../../components/forms/FormTextField';
import { Row } from '../../../components/ui';
import { MAX_REGISTRATION_LENGTH } from '../../../domain/limits';

const MIN_FIELD_WIDTH = 140;

/** Edits `vehicleReg` and `trailerReg` of the form value at `name`. */
export default function VehicleFields({ control, name }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const sharedProps = {
    control,
    maxLength: MAX_REGISTRATION_LENGTH,
    autoCapitalize: 'characters',
    autoCorrect: false,
    textVariant: 'bodyStrong',
    style: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale },
  };

  return (
    <Row align="flex-start" canWrap>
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

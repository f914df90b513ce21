import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/forms/FormTextField';
import { MAX_NAME_LENGTH } from '../../../domain/limits';

const MAX_REGISTRATION_NO_LENGTH = 40;

/** Edits the form values `transporterName` and `registrationNo`. */
export default function TransporterNameFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="transporterName"
        label={t('users.invite.transporterName')}
        requiredText={t('users.invite.transporterNameRequired')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="registrationNo"
        label={t('users.invite.registrationNo')}
        maxLength={MAX_REGISTRATION_NO_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}

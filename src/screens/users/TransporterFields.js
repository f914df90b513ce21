import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../components/forms/ChoiceChips';
import FormSelectField from '../../components/forms/FormSelectField';
import FormTextField from '../../components/forms/FormTextField';
import { GroupTitle } from '../../components/ui';
import TransporterOptions from '../../components/users/TransporterOptions';
import { MAX_NAME_LENGTH } from '../../domain/limits';

const TRANSPORTER_MODES = ['existingTransporter', 'newTransporter'];
const MAX_REGISTRATION_NO_LENGTH = 40;

/** The transporter of an admin's invitation. `mode` is one of TRANSPORTER_MODES. */
export default function TransporterFields({ form, mode, canChangeMode }) {
  const { t } = useTranslation();
  const { control } = form;

  return (
    <>
      <GroupTitle>{t('users.invite.transporter')}</GroupTitle>
      {canChangeMode && (
        <ChoiceChips
          label={t('users.invite.transporter')}
          values={TRANSPORTER_MODES}
          getLabel={(option) => t(`users.invite.${option}`)}
          value={mode}
          onChange={(newMode) => form.setValue('companyMode', newMode)}
        />
      )}
      {mode === 'existingTransporter' ? (
        <FormSelectField
          control={control}
          name="transporter"
          label={t('users.invite.transporter')}
          sheetTitle={t('users.invite.chooseTransporter')}
          requiredText={t('users.invite.transporterRequired')}
          Options={TransporterOptions}
        />
      ) : (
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
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../components/forms/ChoiceChips';
import FormSelectField from '../../components/forms/FormSelectField';
import FormTextField from '../../components/forms/FormTextField';
import CompanyOptions from '../../components/people/CompanyOptions';
import { GroupTitle } from '../../components/ui';
import { MAX_NAME_LENGTH } from '../../constants/limits';

const COMPANY_MODES = ['existingCompany', 'newCompany'];
const MAX_REGISTRATION_NO_LENGTH = 40;

/** The company of an admin's invitation. `mode` is one of COMPANY_MODES. */
export default function CompanyFields({ form, mode, canChangeMode }) {
  const { t } = useTranslation();
  const { control } = form;

  return (
    <>
      <GroupTitle>{t('people.invite.company')}</GroupTitle>
      {canChangeMode && (
        <ChoiceChips
          label={t('people.invite.company')}
          values={COMPANY_MODES}
          getLabel={(option) => t(`people.invite.${option}`)}
          value={mode}
          onChange={(newMode) => form.setValue('companyMode', newMode)}
        />
      )}
      {mode === 'existingCompany' ? (
        <FormSelectField
          control={control}
          name="company"
          label={t('people.invite.company')}
          sheetTitle={t('people.invite.chooseCompany')}
          requiredText={t('people.invite.companyRequired')}
          Options={CompanyOptions}
        />
      ) : (
        <>
          <FormTextField
            control={control}
            name="transporterName"
            label={t('people.invite.companyName')}
            requiredText={t('people.invite.companyNameRequired')}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="registrationNo"
            label={t('people.invite.registrationNo')}
            maxLength={MAX_REGISTRATION_NO_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
    </>
  );
}

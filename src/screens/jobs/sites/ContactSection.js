import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/forms/FormTextField';
import { MAX_INSTRUCTIONS_LENGTH, MAX_NAME_LENGTH } from '../../../domain/limits';
import { useCurrentUser } from '../../../hooks/useSession';
import { parsePhone } from '../../../utils/phoneNumbers';
import FormSection from '../form/FormSection';

export default function ContactSection({ control }) {
  const { t } = useTranslation();
  const { country } = useCurrentUser();

  return (
    <FormSection title={t('dispatch.site.contact')}>
      <FormTextField
        control={control}
        name="contactRole"
        label={t('dispatch.site.contactRole')}
        placeholder={t('dispatch.site.contactRolePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="contactPhone"
        label={t('dispatch.site.contactPhone')}
        inputMode="tel"
        validate={(text) => (parsePhone(text, country) ? undefined : t('forms.phone.invalid'))}
      />
      <FormTextField
        control={control}
        name="instructions"
        label={t('dispatch.site.instructions')}
        placeholder={t('dispatch.site.instructionsPlaceholder')}
        maxLength={MAX_INSTRUCTIONS_LENGTH}
        multiline
      />
    </FormSection>
  );
}

import { useTranslation } from 'react-i18next';
import FormTextField from '../../components/forms/FormTextField';
import { useCurrentUser } from '../../hooks/useSession';
import { parsePhone } from '../../utils/phoneNumbers';

export default function PhoneField({ control, hint }) {
  const { t } = useTranslation();
  const { country } = useCurrentUser();
  return (
    <FormTextField
      control={control}
      name="phone"
      label={t('forms.phone.label')}
      hint={hint}
      requiredText={t('forms.phone.required')}
      validate={(text) => (parsePhone(text, country) ? undefined : t('forms.phone.invalid'))}
      textVariant="mono"
      inputMode="tel"
    />
  );
}

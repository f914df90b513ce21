import { useTranslation } from 'react-i18next';
import FormTextField from '../../components/forms/FormTextField';
import { MAX_NAME_LENGTH } from '../../domain/limits';

export default function NameField({ control }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('users.name')}
      requiredText={t('users.nameRequired')}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

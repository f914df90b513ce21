import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../components/forms/ChoiceChips';
import FormDateField from '../../components/forms/FormDateField';
import FormTextField from '../../components/forms/FormTextField';
import { OFFERED_DOCUMENT_TYPES } from '../../domain/documents';
import { MAX_NAME_LENGTH, MAX_REGISTRATION_LENGTH } from '../../domain/limits';

/** The details of a document. `children` follow the type. */
export default function DocumentFields({ control, scope, isExpiryRequired = false, children }) {
  const { t } = useTranslation();
  const { field: typeField } = useController({ control, name: 'type' });

  return (
    <>
      <ChoiceChips
        label={t('documents.form.type')}
        values={OFFERED_DOCUMENT_TYPES}
        getLabel={(option) => t(`documents.type.${option}`)}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      {children}
      <FormTextField
        control={control}
        name="title"
        label={t('documents.form.title')}
        placeholder={t('documents.form.titlePlaceholder')}
        requiredText={t('documents.form.titleRequired')}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormDateField
        control={control}
        name="expiresOn"
        mode="date"
        label={t(isExpiryRequired ? 'documents.renew.expiresOn' : 'documents.form.expiresOn')}
        requiredText={isExpiryRequired ? t('documents.renew.expiryRequired') : undefined}
      />
      {scope === 'company' && (
        <FormTextField
          control={control}
          name="vehicleReg"
          label={t('documents.form.vehicleReg')}
          hint={t('documents.form.vehicleHint')}
          maxLength={MAX_REGISTRATION_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </>
  );
}

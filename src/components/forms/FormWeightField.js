import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_WEIGHT_T } from '../../domain/limits';
import { formatWeight, parseWeight } from '../../domain/weights';
import { Button, Column } from '../ui';
import FormTextField from './FormTextField';

/**
 * A weight in tonnes, which offers to convert one typed in kilograms. Read its text with `parseWeight`.
 *
 *   <FormWeightField form={form} name="weight" label="Net weight" requiredText="Enter the net weight." />
 */
export default function FormWeightField({ form, name, style, ...props }) {
  const { t } = useTranslation();
  const { suggestedWeightT } = parseWeight(useWatch({ control: form.control, name }));

  function validateWeight(text) {
    const { errorCode } = parseWeight(text);
    return errorCode && t(`forms.weight.${errorCode}`, { maxWeightT: MAX_WEIGHT_T });
  }

  return (
    <Column gap="sm" style={style}>
      <FormTextField
        control={form.control}
        name={name}
        inputMode="decimal"
        validate={validateWeight}
        {...props}
      />
      {suggestedWeightT !== undefined && (
        <Button
          variant="secondary"
          size="medium"
          icon="swap-horizontal"
          label={t('forms.weight.useTonnes', { weight: formatWeight(suggestedWeightT) })}
          onPress={() =>
            form.setValue(name, String(suggestedWeightT), { shouldValidate: true, shouldDirty: true })
          }
        />
      )}
    </Column>
  );
}

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_WEIGHT_T } from '../../domain/limits';
import { formatWeight, parseWeight } from '../../domain/weights';
import { Badge, Row, Text } from '../ui';
import FormTextField from './FormTextField';

/**
 * A weight in tonnes or kilograms, which shows the latter in tonnes as it is typed. Read its text with `parseWeight`.
 * With `isNarrow` the conversion is below the field, because it would leave the input no width.
 *
 *   <FormWeightField form={form} name="weight" label="Net weight" requiredText="Enter the net weight." />
 */
export default function FormWeightField({ form, name, isNarrow = false, trailing, ...props }) {
  const { t } = useTranslation();
  const { weightT, isKilograms } = parseWeight(useWatch({ control: form.control, name }));

  function validateWeight(text) {
    const { errorCode } = parseWeight(text);
    return errorCode && t(`forms.weight.${errorCode}`, { maxWeightT: MAX_WEIGHT_T });
  }

  const conversion = isKilograms && !isNarrow && (
    <Row>
      <Text color="textMuted">{t('units.kilogramSymbol')}</Text>
      <Badge tone="success" icon="checkmark" label={formatWeight(weightT)} />
    </Row>
  );
  return (
    <FormTextField
      control={form.control}
      name={name}
      inputMode="decimal"
      validate={validateWeight}
      hint={
        isKilograms && isNarrow ? t('forms.weight.converted', { weight: formatWeight(weightT) }) : undefined
      }
      trailing={conversion || trailing}
      {...props}
    />
  );
}

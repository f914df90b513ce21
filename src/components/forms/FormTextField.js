import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../ui';

/**
 * A TextField bound to react-hook-form. `requiredText` makes it required. Text past `maxLength` is kept and
 * reported, not cut off. `validate` returns an error text or undefined.
 *
 *   <FormTextField control={control} name="cargo" label="Cargo" requiredText="Enter the cargo." maxLength={120} />
 */
export default function FormTextField({ control, name, requiredText, maxLength, validate, ...props }) {
  const { t } = useTranslation();

  function validateText(text, values) {
    if (!text.trim()) return requiredText;
    if (text.length > maxLength) return t('forms.tooLong', { maxLength });
    return validate?.(text, values);
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={fieldState.error?.message}
      labelNote={props.multiline && value ? `${value.length} / ${maxLength}` : undefined}
      {...props}
    />
  );
}

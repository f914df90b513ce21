import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame, Icon, Sheet, Text } from '../ui';

/**
 * A required `{ id, name }` that is chosen in a sheet; null when empty. `Options` receives `onSelect`.
 *
 *   <FormSelectField control={control} name="transporter" label="Company" sheetTitle="…" Options={TransporterOptions} />
 */
export default function FormSelectField({ control, name, label, sheetTitle, requiredText, Options }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { required: requiredText } });
  const [isOpen, setIsOpen] = useState(false);
  const valueText = field.value?.name ?? t('forms.choose');

  function selectOption(option) {
    field.onChange(option);
    setIsOpen(false);
  }

  return (
    <>
      <FieldFrame
        role="button"
        aria-label={`${label}: ${valueText}`}
        label={label}
        errorText={fieldState.error?.message}
        trailing={<Icon name="chevron-down" color="textMuted" />}
        onPress={() => setIsOpen(true)}
      >
        <Text color={field.value ? 'text' : 'textMuted'}>{valueText}</Text>
      </FieldFrame>
      {isOpen && (
        <Sheet title={sheetTitle} onClose={() => setIsOpen(false)}>
          <Options onSelect={selectOption} />
        </Sheet>
      )}
    </>
  );
}

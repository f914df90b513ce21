import dayjs from 'dayjs';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapterViews } from '../../hooks/useAdapters';
import { spacing } from '../../theme/tokens';
import { formatDate, formatDayAndTime } from '../../utils/dates';
import { FieldFrame, Icon, IconButton, Text } from '../ui';

const MODES = {
  date: {
    icon: 'calendar-outline',
    formatValue: formatDate,
    toValue: (date) => dayjs(date).format('YYYY-MM-DD'),
  },
  datetime: {
    icon: 'time-outline',
    formatValue: formatDayAndTime,
    toValue: (date) => dayjs(date).startOf('minute').toISOString(),
  },
};

/**
 * A date ("YYYY-MM-DD") or an instant (ISO 8601) bound to react-hook-form; null when empty. Without `requiredText`
 * it can be cleared. `validate` returns an error text or undefined.
 *
 *   <FormDateField control={control} name="expiresOn" mode="date" label="Expires (optional)" />
 */
export default function FormDateField({
  control,
  name,
  mode,
  label,
  requiredText,
  validate,
  onChange,
  style,
}) {
  const { t } = useTranslation();
  const { DateTimeInput } = useAdapterViews();
  const { field, fieldState } = useController({ control, name, rules: { required: requiredText, validate } });
  const { icon, formatValue, toValue } = MODES[mode];
  const valueText = field.value ? formatValue(field.value) : t('forms.choose');

  function changeValue(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <View style={style}>
      <DateTimeInput
        mode={mode}
        label={label}
        valueText={valueText}
        value={dayjs(field.value ?? undefined).toDate()}
        onChange={(date) => changeValue(toValue(date))}
      >
        <FieldFrame
          label={label}
          errorText={fieldState.error?.message}
          leading={<Icon name={icon} color="textMuted" />}
          accessible={false}
          tabIndex={-1}
          style={styles.frame}
        >
          <Text color={field.value ? 'text' : 'textMuted'}>{valueText}</Text>
        </FieldFrame>
      </DateTimeInput>
      {Boolean(field.value) && !requiredText && (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('common.clear')}
          onPress={() => changeValue(null)}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  clearButton: { position: 'absolute', top: spacing.sm, right: spacing.xs },
});

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FormDateField from '../../components/forms/FormDateField';
import { Chip, ChipRow, Row } from '../../components/ui';
import { MAX_PERIOD_DAYS } from '../../domain/limits';
import { PERIOD_PRESETS, validatePeriod } from './reportPeriods';

/** Calls `onChange(period)` whenever the two dates form a valid period. */
function PeriodFields({ defaultPeriod, onChange }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: defaultPeriod });
  const submitForm = handleSubmit((period) => onChange(period));
  const fieldProps = {
    control,
    mode: 'date',
    requiredText: t('reports.period.required'),
    onChange: () => submitForm(),
    style: styles.field,
  };

  function validateEndDate(endDate, period) {
    const errorCode = validatePeriod(period);
    return errorCode && t(`reports.period.${errorCode}`, { maxDays: MAX_PERIOD_DAYS });
  }

  return (
    <Row align="flex-start" canWrap>
      <FormDateField {...fieldProps} name="startDate" label={t('reports.period.startDate')} />
      <FormDateField
        {...fieldProps}
        name="endDate"
        label={t('reports.period.endDate')}
        validate={validateEndDate}
      />
    </Row>
  );
}

/** Calls `onChange({ preset })` or `onChange({ customPeriod })`. With no `preset`, the dates can be edited. */
export default function PeriodSelector({ preset, period, onChange }) {
  const { t } = useTranslation();
  const selectCustomPeriod = (customPeriod) => onChange({ customPeriod });

  return (
    <>
      <ChipRow label={t('reports.period.label')}>
        {PERIOD_PRESETS.map((value) => (
          <Chip
            key={value}
            variant="filter"
            label={t(`reports.period.${value}`)}
            isSelected={value === preset}
            onPress={() => onChange({ preset: value })}
          />
        ))}
        <Chip
          variant="filter"
          label={t('reports.period.custom')}
          isSelected={!preset}
          onPress={() => selectCustomPeriod(period)}
        />
      </ChipRow>
      {!preset && <PeriodFields defaultPeriod={period} onChange={selectCustomPeriod} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 155 },
});

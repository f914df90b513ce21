import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FormDateField from '../../components/forms/FormDateField';
import { Row } from '../../components/ui';
import { MAX_PERIOD_DAYS } from '../../domain/limits';
import { validatePeriod } from './reportPeriods';

/** Calls `onChange(period)` whenever the two dates form a valid period, and otherwise `onInvalid()`. */
export default function PeriodFields({ defaultPeriod, onChange, onInvalid }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: defaultPeriod });
  const submitForm = handleSubmit((period) => onChange(period), onInvalid);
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

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 155 },
});

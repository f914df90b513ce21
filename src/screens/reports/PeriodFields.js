import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDateRange from '../../components/forms/FormDateRange';
import { MAX_PERIOD_DAYS } from '../../domain/limits';
import { validatePeriod } from './reportPeriods';

/** Calls `onChange(period)` whenever the two dates form a valid period, and otherwise `onInvalid()`. */
export default function PeriodFields({ defaultPeriod, onChange, onInvalid }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: defaultPeriod });
  const submitForm = handleSubmit((period) => onChange(period), onInvalid);

  function validateDates(period) {
    const errorCode = validatePeriod(period);
    return errorCode && t(`reports.period.${errorCode}`, { maxDays: MAX_PERIOD_DAYS });
  }

  return <FormDateRange control={control} validate={validateDates} onChange={() => submitForm()} />;
}

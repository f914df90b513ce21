import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../ui';
import FormDateField from './FormDateField';

/**
 * The required form values `startDate` and `endDate`, side by side. `validate(values)` returns the error of `endDate`.
 *
 *   <FormDateRange control={control} validate={validateDates} onChange={() => trigger('endDate')} />
 */
export default function FormDateRange({ control, validate, onChange }) {
  const { t } = useTranslation();
  const fieldProps = {
    control,
    mode: 'date',
    requiredText: t('reports.period.required'),
    onChange,
    style: styles.field,
  };

  return (
    <Row align="flex-start" canWrap>
      <FormDateField {...fieldProps} name="startDate" label={t('reports.period.startDate')} />
      <FormDateField
        {...fieldProps}
        name="endDate"
        label={t('reports.period.endDate')}
        validate={(endDate, values) => validate(values)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 155 },
});

import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDateRange from '../../../components/forms/FormDateRange';
import FormTextField from '../../../components/forms/FormTextField';
import FormWeightField from '../../../components/forms/FormWeightField';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { Button, RowGroup } from '../../../components/ui';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import FormSection from '../../jobs/form/FormSection';
import SiteRow from '../../jobs/form/SiteRow';
import SubmitNotice from '../../jobs/form/SubmitNotice';
import AllocationsSection from './AllocationsSection';
import { parseTonnes } from './quantities';
import QuantityField from './QuantityField';

const MAX_CUSTOMER_REF_LENGTH = 60;

export default function OrderFieldsScreen({
  title,
  subtitle,
  submitLabel,
  conflictText,
  currencyFields,
  mutation,
  onSubmit,
}) {
  const { t } = useTranslation();
  const form = useFormContext();
  const { control } = form;

  function validateDates({ startDate, endDate }) {
    return endDate < startDate ? t('reports.period.reversed') : undefined;
  }

  const footer = (
    <>
      <SubmitNotice error={mutation.error} conflictText={conflictText} />
      <Button icon="checkmark" label={submitLabel} isLoading={mutation.isPending} onPress={onSubmit} />
    </>
  );

  return (
    <Screen
      header={<NavigationBar isForm title={title} subtitle={subtitle} />}
      banners={null}
      footer={footer}
    >
      <ScrollBody>
        <FormSection title={t('orders.form.customer')}>
          <FormTextField
            control={control}
            name="customerName"
            label={t('orders.field.customerName')}
            requiredText={t('orders.form.customerRequired')}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="customerRef"
            label={t('orders.field.customerRef')}
            maxLength={MAX_CUSTOMER_REF_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </FormSection>
        <FormSection title={t('orders.form.goods')}>
          <FormTextField
            control={control}
            name="cargo"
            label={t('orders.field.cargo')}
            requiredText={t('dispatch.form.cargoRequired')}
            maxLength={MAX_NAME_LENGTH}
          />
          <QuantityField
            control={control}
            name="targetWeightT"
            label={t('orders.field.targetWeightT')}
            requiredText={t('orders.form.tonnesRequired')}
            parseText={parseTonnes}
          />
          <FormWeightField
            form={form}
            name="plannedWeightT"
            label={t('orders.field.plannedWeightT')}
            requiredText={t('dispatch.form.weightRequired')}
          />
          <FormDateRange
            control={control}
            validate={validateDates}
            onChange={() => form.trigger('endDate')}
          />
        </FormSection>
        <FormSection title={t('dispatch.form.route')}>
          <RowGroup>
            {['loading', 'offloading'].map((siteField) => (
              <SiteRow
                key={siteField}
                siteField={siteField}
                prompt={t(`orders.form.sitePrompt.${siteField}`)}
                formatDetails={(site) => site.address}
              />
            ))}
          </RowGroup>
        </FormSection>
        <AllocationsSection currencyFields={currencyFields} />
      </ScrollBody>
    </Screen>
  );
}

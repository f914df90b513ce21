import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FormDateField from '../../../components/forms/FormDateField';
import FormTextField from '../../../components/forms/FormTextField';
import FormWeightField from '../../../components/forms/FormWeightField';
import OfflineNotice from '../../../components/forms/OfflineNotice';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { Button, ErrorNotice, Notice, Row, RowGroup } from '../../../components/ui';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import FormSection from '../../jobs/form/FormSection';
import AllocationsSection from './AllocationsSection';
import OrderSiteRow from './OrderSiteRow';
import { parseTonnes } from './quantities';
import QuantityField from './QuantityField';

const MAX_CUSTOMER_REF_LENGTH = 60;

/** Why the form cannot be saved. It is in the footer because the field at fault may be scrolled out of view. */
function SubmitNotice({ error, conflictText }) {
  const { t } = useTranslation();
  const { errors } = useFormState();

  if (Object.keys(errors).length > 0) return <Notice tone="error" text={t('dispatch.form.hasErrors')} />;
  if (conflictText) return <Notice tone="warning" text={conflictText} />;
  return error ? <ErrorNotice error={error} /> : <OfflineNotice />;
}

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
  const dateProps = {
    control,
    mode: 'date',
    requiredText: t('reports.period.required'),
    onChange: () => form.trigger('endDate'),
    style: styles.date,
  };

  function validateEndDate(endDate, { startDate }) {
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
          <Row align="flex-start" canWrap>
            <FormDateField {...dateProps} name="startDate" label={t('orders.field.startDate')} />
            <FormDateField
              {...dateProps}
              name="endDate"
              label={t('orders.field.endDate')}
              validate={validateEndDate}
            />
          </Row>
        </FormSection>
        <FormSection title={t('dispatch.form.route')}>
          <RowGroup>
            <OrderSiteRow siteField="loading" icon="arrow-up-circle-outline" />
            <OrderSiteRow siteField="offloading" icon="arrow-down-circle-outline" />
          </RowGroup>
        </FormSection>
        <AllocationsSection currencyFields={currencyFields} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 155 },
});

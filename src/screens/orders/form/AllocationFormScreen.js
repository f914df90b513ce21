import { useState } from 'react';
import { useController, useForm, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceRow from '../../../components/forms/ChoiceRow';
import DiscardSheet from '../../../components/forms/DiscardSheet';
import FormSelectField from '../../../components/forms/FormSelectField';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { Button, RowGroup } from '../../../components/ui';
import { findAllocation } from '../../../domain/orders';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { setFormValues } from '../../jobs/form/jobValues';
import { countLoads } from '../jobs/orderLoads';
import { buildAllocation, getAllocationValues } from './allocationValues';
import { parseHours, parseRate, parseTonnes } from './quantities';
import QuantityField from './QuantityField';
import UnallocatedTransporterOptions from './UnallocatedTransporterOptions';

function FormCheckboxRow({ control, name, ...props }) {
  const { value, onChange } = useController({ control, name }).field;
  return <ChoiceRow role="checkbox" isChecked={value} onPress={() => onChange(!value)} {...props} />;
}

/** Edits a copy of the order form's allocation for the param `transporterId`, or adds one without it. */
export default function AllocationFormScreen({ navigation, route, currencyFields: { currencySymbol } }) {
  const { t } = useTranslation();
  const orderForm = useFormContext();
  const [orderValues] = useState(orderForm.getValues);
  const allocation = findAllocation(orderValues, route.params?.transporterId);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: getAllocationValues(orderValues, allocation),
  });
  const discardGuard = useDiscardGuard(formState.isDirty);

  function saveAllocations(allocations) {
    setFormValues(orderForm, { allocations });
    discardGuard.allowExit();
    navigation.goBack();
  }

  const submitForm = handleSubmit((values) => {
    const savedAllocation = { ...allocation, ...buildAllocation(values) };
    const { allocations } = orderValues;
    saveAllocations(
      allocation
        ? allocations.map((other) => (other === allocation ? savedAllocation : other))
        : [...allocations, savedAllocation],
    );
  });

  return (
    <Screen
      header={<NavigationBar title={allocation?.transporterName ?? t('orders.allocation.add')} />}
      banners={null}
      footer={<Button icon="checkmark" label={t('common.done')} onPress={submitForm} />}
    >
      <ScrollBody>
        {!allocation && (
          <FormSelectField
            control={control}
            name="transporter"
            label={t('orders.filter.transporter')}
            sheetTitle={t('orders.allocation.choose')}
            requiredText={t('orders.allocation.transporterRequired')}
            Options={UnallocatedTransporterOptions}
          />
        )}
        <QuantityField
          control={control}
          name="targetWeightT"
          label={t('orders.allocation.tonnes')}
          requiredText={t('orders.form.tonnesRequired')}
          parseText={parseTonnes}
        />
        <QuantityField
          control={control}
          name="ratePerT"
          label={t('orders.allocation.rate')}
          hint={t('orders.allocation.rateHint')}
          symbol={currencySymbol}
          parseText={parseRate}
        />
        <QuantityField
          control={control}
          name="freeHours"
          label={t('orders.allocation.freeHours')}
          parseText={parseHours}
        />
        <QuantityField
          control={control}
          name="standingRatePerHour"
          label={t('orders.allocation.standingRate')}
          hint={t('orders.allocation.standingHint')}
          symbol={currencySymbol}
          parseText={parseRate}
        />
        <RowGroup>
          {allocation?.deliveredCount > 0 && (
            <FormCheckboxRow
              control={control}
              name="isRetroactive"
              title={t('orders.allocation.retroactive')}
              subtitle={t('orders.allocation.retroactiveHint')}
            />
          )}
          <FormCheckboxRow
            control={control}
            name="canSelfAssign"
            title={t('orders.selfAssignment')}
            subtitle={t('orders.selfAssignmentHint')}
          />
        </RowGroup>
        {allocation && countLoads(allocation) === 0 && (
          <Button
            variant="dangerLink"
            size="medium"
            icon="trash-outline"
            label={t('orders.allocation.remove')}
            onPress={() => saveAllocations(orderValues.allocations.filter((other) => other !== allocation))}
          />
        )}
      </ScrollBody>
      <DiscardSheet guard={discardGuard} />
    </Screen>
  );
}

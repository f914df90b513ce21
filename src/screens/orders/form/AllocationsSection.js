import { useNavigation } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../../components/forms/ChoiceChips';
import { IconTile, ItemRow, Notice, RowGroup } from '../../../components/ui';
import { getUnallocatedWeightT } from '../../../domain/orders';
import { formatWeight } from '../../../domain/weights';
import { joinDetails } from '../../../utils/text';
import FormSection from '../../jobs/form/FormSection';
import { formatHaulageRate, formatStandingTerms } from '../orderText';
import { parseTonnes } from './quantities';

const PAID_WEIGHT_BASES = ['delivered', 'loaded'];

function RemainderNotice({ allocations }) {
  const { t } = useTranslation();
  const targetWeightT = parseTonnes(useWatch({ name: 'targetWeightT' })).value;
  const unallocatedWeightT = getUnallocatedWeightT({ targetWeightT, allocations });
  if (allocations.length === 0 || !unallocatedWeightT) return null;

  const weight = formatWeight(Math.abs(unallocatedWeightT));
  return unallocatedWeightT > 0 ? (
    <Notice tone="info" text={t('orders.unallocated', { weight })} />
  ) : (
    <Notice tone="warning" text={t('orders.form.overallocated', { weight })} />
  );
}

export default function AllocationsSection({ currencyFields }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allocations = useController({ name: 'allocations' }).field.value;
  const { value: basis, onChange: changeBasis } = useController({ name: 'paidWeightBasis' }).field;

  return (
    <>
      <FormSection title={t('orders.transporters')}>
        <RowGroup>
          {allocations.map((allocation) => (
            <ItemRow
              key={allocation.transporterId}
              leading={<IconTile icon="business-outline" />}
              title={allocation.transporterName}
              subtitle={joinDetails(
                formatWeight(allocation.targetWeightT),
                formatHaulageRate(allocation, currencyFields),
                formatStandingTerms(allocation, currencyFields),
              )}
              onPress={() =>
                navigation.navigate('AllocationForm', { transporterId: allocation.transporterId })
              }
            />
          ))}
          <ItemRow
            leading={<IconTile icon="add" />}
            title={t('orders.allocation.add')}
            subtitle={t('orders.allocation.addHint')}
            onPress={() => navigation.navigate('AllocationForm')}
          />
        </RowGroup>
        <RemainderNotice allocations={allocations} />
      </FormSection>
      <FormSection title={t('orders.paidOn')}>
        <ChoiceChips
          label={t('orders.paidOn')}
          values={PAID_WEIGHT_BASES}
          getLabel={(value) => t(`orders.basis.${value}`)}
          value={basis}
          onChange={changeBasis}
        />
      </FormSection>
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ItemRow } from '../../../components/ui';
import { useOrganisationDate } from '../../../hooks/useOrganisationDate';
import PeriodFields from '../../reports/PeriodFields';
import { getPresetPeriod, PERIOD_PRESETS } from '../../reports/reportPeriods';

export default function PeriodFilterOptions({ value, onSelect }) {
  const { t } = useTranslation();
  const currentDate = useOrganisationDate();
  const [period, setPeriod] = useState(value ?? getPresetPeriod('today', currentDate));

  return (
    <>
      <View>
        {PERIOD_PRESETS.map((preset) => (
          <ItemRow
            key={preset}
            title={t(`reports.period.${preset}`)}
            onPress={() => onSelect(getPresetPeriod(preset, currentDate))}
          />
        ))}
      </View>
      <PeriodFields defaultPeriod={period} onChange={setPeriod} onInvalid={() => setPeriod(null)} />
      <Button
        icon="checkmark"
        label={t('orders.filter.useDates')}
        isDisabled={!period}
        onPress={() => onSelect(period)}
      />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../../components/forms/ChoiceChips';
import { Button } from '../../../components/ui';
import { useOrganisationDate } from '../../../hooks/useOrganisationDate';
import PeriodFields from '../../reports/PeriodFields';
import { getWholePresetPeriod, PERIOD_PRESETS } from '../../reports/reportPeriods';

export default function PeriodFilterOptions({ value, onSelect }) {
  const { t } = useTranslation();
  const currentDate = useOrganisationDate();
  // Pickups are also planned for the days after today.
  const getPeriod = (preset) => getWholePresetPeriod(preset, currentDate);
  const [period, setPeriod] = useState(value ?? getPeriod('today'));

  function isSelectedPreset(preset) {
    const { startDate, endDate } = getPeriod(preset);
    return startDate === value?.startDate && endDate === value.endDate;
  }

  return (
    <>
      <ChoiceChips
        label={t('reports.period.label')}
        values={PERIOD_PRESETS}
        getLabel={(preset) => t(`reports.period.${preset}`)}
        value={PERIOD_PRESETS.find(isSelectedPreset)}
        onChange={(preset) => onSelect(getPeriod(preset))}
      />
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

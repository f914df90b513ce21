import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/ui';
import PeriodFields from './PeriodFields';
import { PERIOD_PRESETS } from './reportPeriods';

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

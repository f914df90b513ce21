import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import GradientCard from '../../components/GradientCard';
import { Figure, Row, Text } from '../../components/ui';
import { formatWeight } from '../../domain/weights';
import { useOrganisationDate } from '../../hooks/useOrganisationDate';
import { formatTimestamp, formatWithPattern } from '../../utils/dates';
import NextLoadButton from '../orders/jobs/NextLoadButton';
import { formatOnTimeShare } from './deliveryText';
import { useDriverMonth } from './useDeliveries';

/** A driver's deliveries of this month, with the next load. It renders nothing until the figures have loaded once. */
export default function DriverMonthCard() {
  const { t } = useTranslation();
  const { data: month, staleSince } = useDriverMonth();
  const currentDate = useOrganisationDate();
  if (!month) return null;

  const isCurrentMonth = dayjs(month.startDate).isSame(currentDate, 'month');
  return (
    <GradientCard gap="md">
      <Text role="heading" variant="label" color="onFillMuted">
        {isCurrentMonth ? t('reports.period.thisMonth') : formatWithPattern(month.startDate, 'MMMM')}
      </Text>
      <Row gap="md" canWrap>
        <Figure color="onFill" label={t('reports.loadsLabel')} value={String(month.jobCount)} />
        <Figure
          color="onFill"
          label={t('reports.delivered')}
          value={formatWeight(Number(month.deliveredWeightT.toFixed(1)))}
        />
        <Figure color="onFill" label={t('reports.onTime')} value={formatOnTimeShare(month)} />
      </Row>
      {staleSince && (
        <Text variant="small" color="onFillMuted">
          {t('common.staleData', { time: formatTimestamp(staleSince) })}
        </Text>
      )}
      <NextLoadButton variant="inverse" />
    </GradientCard>
  );
}

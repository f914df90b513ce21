import { useTranslation } from 'react-i18next';
import GradientCard from '../../components/GradientCard';
import TotalText from '../../components/TotalText';
import { Card, Column, Figure, Row, Text } from '../../components/ui';
import { formatWeight } from '../../domain/weights';
import { joinDetails } from '../../utils/text';
import DeliveryChart from './DeliveryChart';
import { formatOnTimeShare, formatSiteTime } from './deliveryText';

export default function DeliveryTotals({ report }) {
  const { t } = useTranslation();

  return (
    <>
      <GradientCard gap="lg">
        <Column accessible>
          <Text variant="label" color="onFillMuted">
            {t('reports.delivered')}
          </Text>
          <TotalText value={formatWeight(report.deliveredWeightT)} />
          <Text variant="small" color="onFillMuted">
            {joinDetails(
              t('reports.loads', { count: report.jobCount }),
              t('reports.withAcceptedProof', { count: report.acceptedProofCount }),
            )}
          </Text>
        </Column>
        {report.days.length > 1 && <DeliveryChart days={report.days} />}
      </GradientCard>
      <Card>
        <Row gap="md" canWrap>
          <Figure label={t('reports.onTime')} value={formatOnTimeShare(report)} />
          <Figure label={t('reports.siteTime')} value={formatSiteTime(report)} />
          <Figure label={t('reports.shortfall')} value={formatWeight(report.shortfallT)} />
        </Row>
      </Card>
    </>
  );
}

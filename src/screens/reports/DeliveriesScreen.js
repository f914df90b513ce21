import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NavigationBar from '../../components/NavigationBar';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { Button, EmptyState, ErrorState, Skeleton, SkeletonGroup } from '../../components/ui';
import { useDeliveriesExport } from '../../hooks/useExports';
import { useOrganisationDate } from '../../hooks/useOrganisationDate';
import DeliveryBreakdown from './DeliveryBreakdown';
import DeliveryGroups from './DeliveryGroups';
import DeliveryTotals from './DeliveryTotals';
import PeriodSelector from './PeriodSelector';
import { formatPeriod, getPresetPeriod } from './reportPeriods';
import { useDeliveryReport } from './useDeliveries';

function DeliveryReport({ report, error, refetch }) {
  const { t } = useTranslation();

  if (!report && error) return <ErrorState error={error} onRetry={refetch} />;
  if (!report) {
    return (
      <SkeletonGroup>
        <Skeleton height={290} />
        <Skeleton height={80} />
        <Skeleton height={180} />
      </SkeletonGroup>
    );
  }
  if (report.jobCount === 0) {
    return (
      <>
        <DeliveryGroups report={report} />
        <EmptyState
          icon="bar-chart-outline"
          title={t('reports.empty.title')}
          message={t('reports.empty.message')}
        />
      </>
    );
  }
  return (
    <>
      <DeliveryTotals report={report} />
      <DeliveryGroups report={report} />
      <DeliveryBreakdown report={report} />
    </>
  );
}

export default function DeliveriesScreen() {
  const { t } = useTranslation();
  const currentDate = useOrganisationDate();
  const [{ preset, customPeriod }, setSelection] = useState({ preset: 'thisMonth' });
  const period = customPeriod ?? getPresetPeriod(preset, currentDate);
  const query = useDeliveryReport(period);
  const { shareExport, isExporting } = useDeliveriesExport(period);

  const exportButton = (
    <Button
      variant="secondary"
      size="pill"
      icon="share-outline"
      label={t('reports.export')}
      isDisabled={!query.report?.jobCount}
      isLoading={isExporting}
      onPress={shareExport}
    />
  );

  return (
    <Screen
      header={
        <NavigationBar title={t('reports.title')} subtitle={formatPeriod(period)} actions={exportButton} />
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <PeriodSelector preset={preset} period={period} onChange={setSelection} />
        <DeliveryReport key={formatPeriod(period)} {...query} />
      </ScrollBody>
    </Screen>
  );
}

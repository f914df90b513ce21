import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NavigationBar from '../../components/NavigationBar';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import StaleDataNotice from '../../components/StaleDataNotice';
import {
  Button,
  EmptyState,
  ErrorState,
  IconTile,
  ItemRow,
  RowGroup,
  Skeleton,
  SkeletonGroup,
} from '../../components/ui';
import { useDeliveriesExport } from '../../hooks/useExports';
import { useOrganisationDate } from '../../hooks/useOrganisationDate';
import JobFilterChips from '../orders/filters/JobFilterChips';
import { toFilterParams } from '../orders/filters/jobFilters';
import DeliveryBreakdown from './DeliveryBreakdown';
import DeliveryGroups from './DeliveryGroups';
import DeliveryTotals from './DeliveryTotals';
import PeriodSelector from './PeriodSelector';
import { formatPeriod, getPresetPeriod } from './reportPeriods';
import { useDeliveryReport } from './useDeliveries';

function DeliveryReport({ query, onOpenLoads }) {
  const { t } = useTranslation();
  const { data: report, error, refetch } = query;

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
        <DeliveryGroups report={report} onOpenLoads={onOpenLoads} />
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
      <RowGroup>
        <ItemRow
          leading={<IconTile icon="search" />}
          title={t('reports.allLoads', { count: report.jobCount })}
          subtitle={t('reports.searchHint')}
          onPress={() => onOpenLoads({})}
        />
      </RowGroup>
      <DeliveryGroups report={report} onOpenLoads={onOpenLoads} />
      <DeliveryBreakdown report={report} onOpenLoads={onOpenLoads} />
    </>
  );
}

/** Optional param: `preset`, one of PERIOD_PRESETS. */
export default function DeliveriesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const currentDate = useOrganisationDate();
  const [{ preset, customPeriod }, setSelection] = useState({ preset: route.params?.preset ?? 'thisMonth' });
  const [filters, setFilters] = useState({});
  const period = customPeriod ?? getPresetPeriod(preset, currentDate);
  const params = toFilterParams({ ...filters, period });
  const query = useDeliveryReport(params);
  const { shareExport, isExporting } = useDeliveriesExport(params);

  function openLoads({ group, ...rowFilters }) {
    navigation.navigate('DeliveryGroup', { period, group, filters: { ...filters, ...rowFilters } });
  }

  const exportButton = (
    <Button
      variant="secondary"
      size="pill"
      icon="share-outline"
      label={t('reports.export')}
      isDisabled={!query.data?.jobCount}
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
        <JobFilterChips filters={filters} onChange={setFilters} />
        <StaleDataNotice query={query} />
        <DeliveryReport key={JSON.stringify(params)} query={query} onOpenLoads={openLoads} />
      </ScrollBody>
    </Screen>
  );
}

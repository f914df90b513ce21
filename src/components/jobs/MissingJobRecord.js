import { useTranslation } from 'react-i18next';
import { useJobRefetch } from '../../hooks/useJob';
import { EmptyState, ErrorState, RowGroupSkeleton } from '../ui';

/** For an issue or a proof that the cached job lacks. The cache may predate the record, so it is refetched first. */
export default function MissingJobRecord({ jobId, icon, title }) {
  const { t } = useTranslation();
  const { isRefetched, error, refetch } = useJobRefetch(jobId);

  if (!isRefetched) return <RowGroupSkeleton rowCount={3} />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return <EmptyState icon={icon} tone="neutral" title={title} message={t('errors.not_found')} />;
}

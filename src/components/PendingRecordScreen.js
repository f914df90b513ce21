import { useTranslation } from 'react-i18next';
import NavigationBar from './NavigationBar';
import Screen from './Screen';
import ScrollBody from './ScrollBody';
import { EmptyState, ErrorState, RowGroupSkeleton } from './ui';

/** Replaces a screen whose record is loading, failed to load, or no longer exists. */
export default function PendingRecordScreen({ title, missingIcon, missingTitle, error, onRetry }) {
  const { t } = useTranslation();

  function renderBody() {
    if (!error) return <RowGroupSkeleton rowCount={3} />;
    if (error.code !== 'not_found') return <ErrorState error={error} onRetry={onRetry} />;
    return (
      <EmptyState icon={missingIcon} tone="neutral" title={missingTitle} message={t('errors.not_found')} />
    );
  }

  return (
    <Screen header={<NavigationBar title={title} />}>
      <ScrollBody>{renderBody()}</ScrollBody>
    </Screen>
  );
}

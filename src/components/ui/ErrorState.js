import { useTranslation } from 'react-i18next';
import { getErrorText } from '../../utils/errors';
import EmptyState from './EmptyState';

/**
 * Fills a screen whose data could not be loaded.
 *
 *   <ErrorState error={error} onRetry={refetch} />
 */
export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={error.status ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone="warning"
      title={t('common.loadFailed')}
      message={getErrorText(error)}
      action={{ icon: 'refresh', label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}

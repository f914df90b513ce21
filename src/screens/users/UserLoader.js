import { useTranslation } from 'react-i18next';
import PendingRecordScreen from '../../components/PendingRecordScreen';
import { useUser } from '../../hooks/useUsers';

/** Renders `children(user, query)` once the user is available. */
export default function UserLoader({ userId, children }) {
  const { t } = useTranslation();
  const query = useUser(userId);
  const { user, error, refetch } = query;
  if (user) return children(user, query);

  return (
    <PendingRecordScreen
      title={t('users.detail.title')}
      missingIcon="person-outline"
      missingTitle={t('users.detail.missing')}
      error={error}
      onRetry={refetch}
    />
  );
}

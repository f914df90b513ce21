import { useTranslation } from 'react-i18next';
import PendingRecordScreen from '../../components/PendingRecordScreen';
import { usePerson } from '../../hooks/usePeople';

/** Renders `children(person, refetch)` once the user is available. */
export default function PersonLoader({ userId, children }) {
  const { t } = useTranslation();
  const { person, error, refetch } = usePerson(userId);
  if (person) return children(person, refetch);

  return (
    <PendingRecordScreen
      title={t('people.person.title')}
      missingIcon="person-outline"
      missingTitle={t('people.person.missing')}
      error={error}
      onRetry={refetch}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '../../components/ui';
import { useFeedback } from '../../hooks/useFeedback';
import { useReactivateUser } from '../../hooks/usePeople';

export default function ReactivateButton({ person }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const reactivation = useReactivateUser(person.id, () =>
    showSuccess(t('people.reactivate.saved', { name: person.name })),
  );

  return (
    <>
      <ErrorNotice error={reactivation.error} />
      <Button
        icon="person-add"
        label={t('people.reactivate.action')}
        isLoading={reactivation.isPending}
        onPress={() => reactivation.mutate()}
      />
    </>
  );
}

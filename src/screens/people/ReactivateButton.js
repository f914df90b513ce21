import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '../../components/ui';
import { useFeedback } from '../../hooks/useFeedback';
import { useReactivateUser } from '../../hooks/usePeople';

export default function ReactivateButton({ person }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { mutateAsync, isPending, error } = useReactivateUser(person.id);

  function reactivateUser() {
    // Success unmounts this button, which would drop a `mutate` callback. A failure is reported through `error`.
    mutateAsync().then(
      () => showSuccess(t('people.reactivate.saved', { name: person.name })),
      () => {},
    );
  }

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        icon="person-add"
        label={t('people.reactivate.action')}
        isLoading={isPending}
        onPress={reactivateUser}
      />
    </>
  );
}

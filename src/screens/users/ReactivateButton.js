import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '../../components/ui';
import { useFeedback } from '../../hooks/useFeedback';
import { useReactivateUser } from '../../hooks/useUsers';

export default function ReactivateButton({ user }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const reactivation = useReactivateUser(user.id, () =>
    showSuccess(t('users.reactivate.saved', { name: user.name })),
  );

  return (
    <>
      <ErrorNotice error={reactivation.error} />
      <Button
        icon="person-add"
        label={t('users.reactivate.action')}
        isLoading={reactivation.isPending}
        onPress={() => reactivation.mutate()}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ui';
import { formatMoney } from '../../../domain/money';
import { useFeedback } from '../../../hooks/useFeedback';
import { useCloseStatement } from './useStatements';

export default function CloseStatementSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { mutate, isPending, error } = useCloseStatement();

  function closeStatement() {
    mutate(draft, {
      onSuccess(statement) {
        showSuccess(t('statements.close.saved', { ref: statement.ref }));
        onClose();
        navigation.replace('Statement', { statementId: statement.id });
      },
    });
  }

  const confirmButton =
    error?.code === 'statement_changed'
      ? { icon: 'refresh', label: t('statements.close.showNewTotal'), onPress: onClose }
      : {
          icon: 'lock-closed',
          label: t('statements.close.confirm'),
          isLoading: isPending,
          onPress: closeStatement,
        };

  return (
    <ConfirmSheet
      title={t('statements.close.title', { amount: formatMoney(draft.totalAmount, draft) })}
      message={t('statements.close.message', { count: draft.loadCount, name: draft.transporterName })}
      confirmButton={confirmButton}
      error={error}
      onClose={onClose}
    />
  );
}

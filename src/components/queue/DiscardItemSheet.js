import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui';

/** Asks before a queue item is deleted from the phone. */
export default function DiscardItemSheet({ item, onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('queue.discard.title')}
      message={t(item.kind === 'status' ? 'queue.discard.stepMessage' : 'queue.discard.message')}
      confirmButton={{
        variant: 'danger',
        icon: 'trash-outline',
        label: t('queue.discard.confirm'),
        onPress: onDiscard,
      }}
      cancelLabel={t('queue.discard.keep')}
      onClose={onClose}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../utils/text';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

/**
 * The ConfirmSheet props for an action that a colleague has already taken, so that the user's own `note` was not
 * stored. With a `job`, the note can be sent to its chat instead.
 */
export function useSupersededNote({ job, note, onClose }) {
  const { t } = useTranslation();
  const { offlineQueue } = useRuntime();
  const { showSuccess } = useFeedback();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => offlineQueue.enqueueWrite({ kind: 'message', job, payload: { text: note.trim() } }),
    onSuccess() {
      showSuccess(t('forms.superseded.sent'));
      onClose();
    },
  });

  return function getSheetProps(title, storedNote) {
    const isNoteLost = note.trim() !== '' && note.trim() !== storedNote;
    const sendButton = {
      icon: 'chatbubble-outline',
      label: t('forms.superseded.send'),
      isLoading: isPending,
      onPress: () => mutate(),
    };
    return {
      title,
      message: joinDetails(storedNote && `“${storedNote}”`, isNoteLost && t('forms.superseded.ownNote')),
      confirmButton:
        job && isNoteLost
          ? sendButton
          : { icon: 'checkmark', label: t('common.understood'), onPress: onClose },
      cancelLabel: t('common.notNow'),
      error,
    };
  };
}

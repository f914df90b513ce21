import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconButton } from '../../components/ui';
import { useDeleteDocument } from '../../hooks/useDocuments';
import { useFeedback } from '../../hooks/useFeedback';

export default function DeleteDocumentButton({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteDocument(document.id, () => {
    showSuccess(t('documents.delete.saved'));
    if (navigation.isFocused()) navigation.goBack();
  });
  const buttonProps = { icon: 'trash-outline', label: t('documents.delete.action') };

  return (
    <>
      <IconButton {...buttonProps} tone="error" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('documents.delete.title', { title: document.title })}
          message={t('documents.delete.message')}
          confirmButton={{
            ...buttonProps,
            variant: 'danger',
            isLoading: deletion.isPending,
            onPress: () => deletion.mutate(),
          }}
          cancelLabel={t('documents.delete.keep')}
          error={deletion.error}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, IconButton, Sheet } from '../../components/ui';
import { useFilePicker } from '../../hooks/useFilePicker';

export default function AddPhotoButton({ jobId, onPicked }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { pickFile, isPicking, error } = useFilePicker({
    getResumeRoute: () => ({ name: 'Chat', params: { jobId } }),
    onPicked(photo) {
      setIsSheetOpen(false);
      onPicked(photo);
    },
  });

  return (
    <>
      <IconButton
        icon="camera-outline"
        tone="info"
        label={t('chat.composer.addPhoto')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('chat.composer.addPhoto')} onClose={() => setIsSheetOpen(false)}>
          <ErrorNotice error={error} />
          <Button
            icon="camera"
            label={t('files.takePhoto')}
            isLoading={isPicking}
            onPress={() => pickFile('camera')}
          />
          <Button
            variant="secondary"
            icon="images-outline"
            label={t('files.gallery')}
            isDisabled={isPicking}
            onPress={() => pickFile('gallery')}
          />
        </Sheet>
      )}
    </>
  );
}

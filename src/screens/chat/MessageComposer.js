import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DiscardSheet from '../../components/forms/DiscardSheet';
import { IconButton, Notice, Row, Text } from '../../components/ui';
import { MAX_MESSAGE_LENGTH } from '../../domain/limits';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsDriver } from '../../hooks/useSession';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/tokens';
import AddPhotoButton from './AddPhotoButton';
import MessageInput from './MessageInput';
import QuickReplies from './QuickReplies';
import { useMessageDraft, useSendMessage } from './useChat';

export default function MessageComposer({ job, initialPhoto = null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showError } = useFeedback();
  const isDriver = useIsDriver();
  const isKeyboardVisible = useIsKeyboardVisible();
  const sendMessage = useSendMessage(job);
  const [draft, setDraft] = useMessageDraft(job.id);
  const [photo, setPhoto] = useState(initialPhoto);
  const discardGuard = useDiscardGuard(Boolean(photo));

  const text = draft.trim();
  const isEmpty = !text && !photo;
  // The API counts code points.
  const excessLength = [...text].length - MAX_MESSAGE_LENGTH;
  const canSend = !isEmpty && excessLength <= 0;

  // Clearing first disables the button before a second tap.
  async function sendDraft() {
    setDraft('');
    setPhoto(null);
    try {
      await sendMessage({ text, photo });
    } catch (error) {
      setDraft(draft);
      setPhoto(photo);
      showError(error);
    }
  }

  return (
    <>
      {isDriver && isEmpty && !isKeyboardVisible && (
        <QuickReplies
          status={job.status}
          onSelect={(reply) => sendMessage({ text: reply }).catch(showError)}
        />
      )}
      {excessLength > 0 && <Notice tone="error" text={t('chat.composer.tooLong', { count: excessLength })} />}
      {photo && (
        <Row gap="md">
          <Image
            source={photo.uri}
            cachePolicy="none"
            accessibilityLabel={t('files.photoAttached')}
            style={[styles.photo, { backgroundColor: colors.imageBackground }]}
          />
          <Text variant="small" color="textMuted" style={styles.photoHint}>
            {t('chat.composer.photoHint')}
          </Text>
          <IconButton
            icon="close"
            color="textMuted"
            label={t('chat.composer.removePhoto')}
            onPress={() => setPhoto(null)}
          />
        </Row>
      )}
      <Row align="flex-end">
        <AddPhotoButton jobId={job.id} onPicked={setPhoto} />
        <MessageInput value={draft} onChangeText={setDraft} />
        <IconButton
          icon="arrow-up"
          tone={canSend ? 'primary' : 'neutral'}
          label={t('chat.composer.send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </Row>
      <DiscardSheet guard={discardGuard} />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 64, borderRadius: radii.field },
  photoHint: { flex: 1 },
});

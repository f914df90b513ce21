import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ThumbnailImage from '../../components/media/ThumbnailImage';
import { Icon, Touchable } from '../../components/ui';
import { getMessagePhoto } from '../../domain/messages';
import { useTheme } from '../../hooks/useTheme';
import MessageText from './MessageText';

const WIDTH_FRACTION = 0.75;

/** A photo with its optional caption. The icon shows until the image has loaded. */
export default function MessagePhoto({ message, maxWidth, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={{ width: maxWidth * WIDTH_FRACTION }}>
      <Touchable
        aria-label={t('chat.photo')}
        onPress={onPress}
        style={[styles.photo, { backgroundColor: colors.border }]}
      >
        <Icon name="image-outline" size={32} color="textMuted" />
        <ThumbnailImage file={getMessagePhoto(message)} />
      </Touchable>
      {Boolean(message.text) && <MessageText message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center' },
});

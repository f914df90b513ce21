import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../components/ui';
import { getMessagePhoto } from '../../domain/messages';
import { useThumbnailSource } from '../../hooks/useMedia';
import { useTheme } from '../../hooks/useTheme';
import MessageText from './MessageText';

const WIDTH_FRACTION = 0.75;

/** A photo with its optional caption. The icon shows until the image has loaded. */
export default function MessagePhoto({ message, maxWidth, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const source = useThumbnailSource(getMessagePhoto(message));

  return (
    <View style={{ width: maxWidth * WIDTH_FRACTION }}>
      <Touchable
        aria-label={t('chat.photo')}
        onPress={onPress}
        style={[styles.photo, { backgroundColor: colors.border }]}
      >
        <Icon name="image-outline" size={32} color="textMuted" />
        {source && (
          <Image source={source} cachePolicy="memory" accessibilityLabel="" style={StyleSheet.absoluteFill} />
        )}
      </Touchable>
      {Boolean(message.text) && <MessageText message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center' },
});

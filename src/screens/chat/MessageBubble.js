import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Text } from '../../components/ui';
import { getDeliveryState } from '../../domain/messages';
import { useCurrentUser } from '../../hooks/useSession';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { formatTime } from '../../utils/dates';

const DELIVERY_APPEARANCES = {
  queued: { icon: 'time-outline', color: 'textMuted', variant: 'small' },
  uploading: { icon: 'time-outline', color: 'textMuted', variant: 'small' },
  failed: { icon: 'alert-circle', color: 'error', variant: 'smallStrong' },
  sent: { icon: 'checkmark', color: 'textMuted', variant: 'small' },
  read: { icon: 'checkmark-done', color: 'info', variant: 'smallStrong' },
};

function DeliveryLabel({ deliveryState }) {
  const { t } = useTranslation();
  const { icon, color, variant } = DELIVERY_APPEARANCES[deliveryState];

  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <Text variant={variant} color={color}>
        {t(`chat.state.${deliveryState}`)}
      </Text>
    </Row>
  );
}

/** Frames a message's content with its sender, its time and, for the user's own, its delivery state. */
export default function MessageBubble({ message, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOwn = message.senderId === useCurrentUser().id;
  const bubbleStyle = isOwn
    ? [styles.own, { backgroundColor: colors.primary }]
    : [styles.received, { backgroundColor: colors.surface, borderColor: colors.border }];

  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      {!isOwn && message.isFirstOfSender && (
        <Text variant="smallStrong" color="textMuted" numberOfLines={2}>
          {t('chat.sender', { name: message.senderName, role: t(`chat.role.${message.senderRole}`) })}
        </Text>
      )}
      <View style={[styles.bubble, bubbleStyle]}>{children}</View>
      <Row>
        <Text variant="small" color="textMuted">
          {formatTime(message.sentAt)}
        </Text>
        {isOwn && <DeliveryLabel deliveryState={getDeliveryState(message)} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '100%', overflow: 'hidden', borderRadius: radii.card },
  own: { borderBottomRightRadius: spacing.xs },
  received: { borderWidth: 1, borderBottomLeftRadius: spacing.xs },
});

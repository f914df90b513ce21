import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Column, Icon, Row, Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useSession';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { formatDayAndTime, formatTime } from '../../utils/dates';

const AVATAR_INDENT = sizes.smallAvatar + spacing.sm;
const AVATAR_TONES = { driver: 'info', transporter: 'success', admin: 'warning' };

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

function GroupFooter({ message: { sentAt, dayAt, deliveryState } }) {
  return (
    <Row>
      <Text variant="small" color="textMuted">
        {dayjs(sentAt).isSame(dayAt, 'day') ? formatTime(sentAt) : formatDayAndTime(sentAt)}
      </Text>
      {deliveryState && <DeliveryLabel deliveryState={deliveryState} />}
    </Row>
  );
}

function OwnMessage({ message, children }) {
  const { colors } = useTheme();

  return (
    <Column gap="xs" align="flex-end">
      <View
        style={[
          styles.bubble,
          styles.own,
          !message.isFirstOfGroup && styles.ownContinued,
          { backgroundColor: colors.primary },
        ]}
      >
        {children}
      </View>
      {message.isLastOfGroup && <GroupFooter message={message} />}
    </Column>
  );
}

function ReceivedMessage({ message, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { senderName, senderRole, isFirstOfSender, isFirstOfGroup, isLastOfGroup } = message;
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Column gap="xs" align="flex-start" style={styles.indented}>
      {isFirstOfSender && (
        <Text variant="smallStrong" color="textMuted" numberOfLines={2}>
          {t('chat.sender', { name: senderName, role: t(`chat.role.${senderRole}`) })}
        </Text>
      )}
      <View style={styles.frame}>
        <View
          style={[styles.bubble, styles.received, !isFirstOfGroup && styles.receivedContinued, colorStyle]}
        >
          {children}
        </View>
        {isLastOfGroup && (
          <View style={styles.avatar}>
            <Avatar isSmall name={senderName} tone={AVATAR_TONES[senderRole]} />
          </View>
        )}
      </View>
      {isLastOfGroup && <GroupFooter message={message} />}
    </Column>
  );
}

/** Frames a message's content. The last one of a group has the time, and the avatar or the delivery state. */
export default function MessageBubble({ message, children }) {
  const Message = message.senderId === useCurrentUser().id ? OwnMessage : ReceivedMessage;

  return (
    <View style={!message.isLastOfGroup && styles.grouped}>
      <Message message={message}>{children}</Message>
    </View>
  );
}

const styles = StyleSheet.create({
  // The library leaves 16 below every message.
  grouped: { marginBottom: -spacing.md },
  indented: { paddingLeft: AVATAR_INDENT },
  frame: { maxWidth: '100%' },
  avatar: { position: 'absolute', left: -AVATAR_INDENT, bottom: 0 },
  bubble: { maxWidth: '100%', overflow: 'hidden', borderRadius: radii.card },
  own: { borderBottomRightRadius: spacing.xs },
  ownContinued: { borderTopRightRadius: spacing.xs },
  received: { borderWidth: 1, borderBottomLeftRadius: spacing.xs },
  receivedContinued: { borderTopLeftRadius: spacing.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Button, Card, Column, Row, Text } from '../../components/ui';
import UserStatusBadge from '../../components/users/UserStatusBadge';
import { formatRoleAndTransporter, getUserStatus } from '../../domain/users';
import { useExternalApps } from '../../hooks/useExternalApps';
import { spacing } from '../../theme/tokens';

export default function UserSummary({ user, canContact }) {
  const { t } = useTranslation();
  const { callPhone, composeSms } = useExternalApps();
  const status = getUserStatus(user);
  const buttonProps = { variant: 'secondary', size: 'medium', style: styles.button };

  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <Avatar isLarge name={user.name} tone={user.active ? 'info' : 'neutral'} />
        <Column flex={1} gap="xs" align="flex-start">
          <Text role="heading" variant="heading" style={styles.name}>
            {user.name}
          </Text>
          <Text variant="small" color="textMuted">
            {formatRoleAndTransporter(user)}
          </Text>
          {status && <UserStatusBadge status={status} />}
        </Column>
      </Row>
      {canContact && (
        <Row>
          <Button
            {...buttonProps}
            icon="call-outline"
            label={t('users.call')}
            onPress={() => callPhone(user.phone)}
          />
          <Button
            {...buttonProps}
            icon="chatbubble-outline"
            label={t('users.text')}
            onPress={() => composeSms(user.phone, '')}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  name: { alignSelf: 'stretch' },
  button: { flex: 1 },
});

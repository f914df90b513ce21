import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PersonStatusBadge from '../../components/people/PersonStatusBadge';
import { Avatar, Button, Card, Column, Row, Text } from '../../components/ui';
import { useExternalApps } from '../../hooks/useExternalApps';
import { spacing } from '../../theme/tokens';
import { formatRoleAndCompany, getPersonStatus } from '../../utils/people';

export default function PersonSummary({ person, canContact }) {
  const { t } = useTranslation();
  const { callPhone, composeSms } = useExternalApps();
  const status = getPersonStatus(person);
  const buttonProps = { variant: 'secondary', size: 'medium', style: styles.button };

  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <Avatar isLarge name={person.name} tone={person.active ? 'info' : 'neutral'} />
        <Column flex={1} gap="xs" align="flex-start">
          <Text role="heading" variant="heading" style={styles.name}>
            {person.name}
          </Text>
          <Text variant="small" color="textMuted">
            {formatRoleAndCompany(person)}
          </Text>
          {status && <PersonStatusBadge status={status} />}
        </Column>
      </Row>
      {canContact && (
        <Row>
          <Button
            {...buttonProps}
            icon="call-outline"
            label={t('people.call')}
            onPress={() => callPhone(person.phone)}
          />
          <Button
            {...buttonProps}
            icon="chatbubble-outline"
            label={t('people.text')}
            onPress={() => composeSms(person.phone, '')}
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

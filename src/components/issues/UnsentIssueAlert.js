import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatIssueSms } from '../../domain/issues';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useTheme } from '../../hooks/useTheme';
import { Button, Card, Icon, Row, Text } from '../ui';

/** For a critical issue that has not reached the server. A call or an SMS often works where data does not. */
export default function UnsentIssueAlert({ job, issue }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { callPhone, composeSms } = useExternalApps();
  const { transporterName: name, transporterPhone: phone } = job;

  return (
    <Card style={{ backgroundColor: colors.errorBackground, borderColor: colors.error }}>
      <Row>
        <Icon name="warning" color="error" />
        <Text variant="subheading" color="error" aria-live="assertive">
          {t('issues.unsent.title')}
        </Text>
      </Row>
      <Text>{t(phone ? 'issues.unsent.message' : 'issues.unsent.messageWithoutPhone', { name })}</Text>
      {phone && (
        <Row canWrap>
          <Button
            variant="danger"
            icon="call"
            label={t('issues.call')}
            onPress={() => callPhone(phone)}
            style={styles.button}
          />
          <Button
            variant="outline"
            icon="chatbox-outline"
            label={t('issues.unsent.sms')}
            onPress={() => composeSms(phone, formatIssueSms(job, issue))}
            style={styles.button}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

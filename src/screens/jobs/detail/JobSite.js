import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, Column, GroupTitle, Icon, Notice, Row, Text } from '../../../components/ui';
import { isAtSite } from '../../../domain/jobs';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useExternalApps } from '../../../hooks/useExternalApps';
import { spacing } from '../../../theme/tokens';
import { formatDuration, formatWindow } from '../../../utils/dates';

function TimeOnSiteBadge({ arrivedAt }) {
  const { t } = useTranslation();
  const duration = formatDuration(useCurrentTime() - Date.parse(arrivedAt));
  return <Badge label={t('jobs.site.timeOnSite', { duration })} />;
}

export default function JobSite({ job, siteField, isCurrent = false }) {
  const { t } = useTranslation();
  const { openMaps, callPhone } = useExternalApps();
  const site = job[siteField];

  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <GroupTitle>{t(`jobs.site.${siteField}`)}</GroupTitle>
        {isCurrent && isAtSite(job) && <TimeOnSiteBadge arrivedAt={job.statusChangedAt} />}
      </Row>
      <Column>
        <Text variant="subheading">{site.name}</Text>
        <Text variant="small" color="textMuted">
          {site.address}
        </Text>
      </Column>
      <Row justify="space-between" canWrap>
        <Row style={styles.window}>
          <Icon name="time-outline" size={18} />
          <Text variant="smallStrong">{formatWindow(site)}</Text>
        </Row>
        <Text variant="small" color="textMuted">
          {site.contactRole}
        </Text>
      </Row>
      {Boolean(site.instructions) && <Notice text={site.instructions} />}
      <Row canWrap>
        <Button
          variant="secondary"
          size="medium"
          icon="navigate-outline"
          label={t('jobs.site.openInMaps')}
          onPress={() => openMaps(site)}
          style={styles.button}
        />
        {site.contactPhone && (
          <Button
            variant="secondary"
            size="medium"
            icon="call-outline"
            label={t('jobs.site.call')}
            onPress={() => callPhone(site.contactPhone)}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  window: { flexShrink: 1 },
  button: { flexGrow: 1 },
});

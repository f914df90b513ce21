import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, GroupTitle, Row } from '../../../components/ui';
import { isAtSite } from '../../../domain/jobs';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { spacing } from '../../../theme/tokens';
import { formatDuration } from '../../../utils/dates';
import SiteDetails from './SiteDetails';

function TimeOnSiteBadge({ arrivedAt }) {
  const { t } = useTranslation();
  const duration = formatDuration(useCurrentTime() - Date.parse(arrivedAt));
  return <Badge label={t('jobs.site.timeOnSite', { duration })} />;
}

export default function JobSite({ job, siteField, isCurrent = false }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <GroupTitle>{t(`jobs.site.${siteField}`)}</GroupTitle>
        {isCurrent && isAtSite(job) && <TimeOnSiteBadge arrivedAt={job.statusChangedAt} />}
      </Row>
      <SiteDetails site={job[siteField]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

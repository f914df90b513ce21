import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getNoSignalWarning } from '../../../components/jobs/warningBadges';
import PunctualityBadge from '../../../components/map/PunctualityBadge';
import TripFigures from '../../../components/map/TripFigures';
import WindowEndFigure from '../../../components/map/WindowEndFigure';
import { Badge, Card, Icon, IconTile, Row, Text } from '../../../components/ui';
import { getJobSegment, isAtSite } from '../../../domain/jobs';
import { useLiveJob } from '../../../hooks/useLiveJob';
import { spacing } from '../../../theme/tokens';

export default function JobRouteCard({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const liveJob = useLiveJob(job);
  const noSignalWarning = getNoSignalWarning(liveJob);

  return (
    <Card onPress={() => navigation.navigate('JobRoute', { jobId: job.id })} style={{ gap: spacing.md }}>
      <Row gap="md">
        <IconTile icon="map-outline" />
        <Text variant="bodyStrong" style={{ flex: 1 }}>
          {t('map.route.open')}
        </Text>
        <PunctualityBadge job={liveJob} />
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      {noSignalWarning && (
        <Row>
          <Badge {...noSignalWarning} />
        </Row>
      )}
      {getJobSegment(job) === 'in_progress' && !isAtSite(job) && (
        <TripFigures job={liveJob}>
          <WindowEndFigure job={job} />
        </TripFigures>
      )}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';
import { i18n } from '../../i18n';
import { formatTime } from '../../utils/dates';
import { Icon, Notice, Row, Text } from '../ui';

function NoteLine({ symbol, text }) {
  return (
    <Row>
      {symbol}
      <Text variant="mapLabel" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

function DashSample() {
  const { colors } = useTheme();
  const dashStyle = [styles.dash, { backgroundColor: colors.mapRoute }];

  return (
    <Row gap="xxs">
      <View style={dashStyle} />
      <View style={dashStyle} />
    </Row>
  );
}

function formatEtaSource({ etaAt, etaSource, etaEarliestAt, etaLatestAt, precedingJobRef }, laneTripCount) {
  if (!etaAt || !etaSource || precedingJobRef) return null;
  if (etaSource !== 'lane') return i18n.t(`map.etaSource.${etaSource}`);

  const count = Math.max(laneTripCount, 1);
  const hasRange = etaEarliestAt && formatTime(etaEarliestAt) !== formatTime(etaLatestAt);
  if (!hasRange) return i18n.t('map.etaSource.lane', { count });
  return i18n.t('map.etaSource.laneRange', {
    tripCount: count,
    earliest: formatTime(etaEarliestAt),
    latest: formatTime(etaLatestAt),
  });
}

/** Shows where the ETA comes from, and which parts of the map are estimated or missing. */
export default function RouteNotes({ job, layers }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const etaSourceText = formatEtaSource(job, layers.laneTripCount);

  return (
    <>
      {etaSourceText && <NoteLine text={etaSourceText} />}
      {job.isPositionApproximate && (
        <NoteLine
          symbol={<Icon name="radio-outline" size={16} color="textMuted" />}
          text={t('map.route.approximate')}
        />
      )}
      {layers.isRouteEstimated && <NoteLine symbol={<DashSample />} text={t('map.route.estimate')} />}
      {layers.hasLoadFailed && isOnline && (
        <Notice
          tone="warning"
          text={t('map.route.trackFailed')}
          action={{ label: t('common.retry'), onPress: () => layers.refetch() }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dash: { width: 7, height: 3 },
});

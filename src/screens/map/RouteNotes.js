import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Notice, Row, Text } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';
import { formatTimestamp } from '../../utils/dates';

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

/** Shows which parts of the map and the figures are estimated, outdated or missing. */
export default function RouteNotes({ job, layers }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      {job.etaOutdatedSince && (
        <NoteLine
          symbol={<Icon name="cloud-offline-outline" size={16} color="textMuted" />}
          text={t('map.route.outdated', { time: formatTimestamp(job.etaOutdatedSince) })}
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

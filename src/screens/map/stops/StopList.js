import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Column, Text, Touchable } from '../../../components/ui';
import { formatStopDuration, formatStopName, formatStopPeriod } from '../../../domain/map/stops';
import { CONDITION_APPEARANCES } from '../../../domain/map/vehicles';
import { useIsAdmin } from '../../../hooks/useSession';
import { useTheme } from '../../../hooks/useTheme';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/text';

const SYMBOL_SIZE = 14;

function StopDot({ stop }) {
  const { colors } = useTheme();
  const stylesBySite = {
    loading: { borderWidth: 4, borderColor: colors.mapBreadcrumb },
    offloading: { borderRadius: 4, backgroundColor: colors.text },
  };
  const backgroundColor = stop.isUnexpected ? colors.warning : colors.textMuted;
  return <View style={[styles.dot, stylesBySite[stop.site] ?? { backgroundColor }]} />;
}

function StopRow({ job, stop, previousStop, isLast, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  const duration = formatStopDuration(stop);

  return (
    <Container onPress={onPress} style={styles.row}>
      <View style={styles.rail}>
        <StopDot stop={stop} />
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.track }]} />}
      </View>
      <Column flex={1} style={styles.texts}>
        <Text variant="bodyStrong">{formatStopName(stop, job)}</Text>
        <Text variant="small" color="textMuted">
          {joinDetails(
            formatStopPeriod(stop, previousStop?.startedAt),
            stop.usualStop && t('map.trip.usual'),
          )}
        </Text>
        {onPress && stop.isUnexpected && (
          <Text variant="smallStrong" color="info">
            {t('map.usualStops.mark')}
          </Text>
        )}
      </Column>
      <View>
        {stop.isUnexpected ? (
          <Badge {...CONDITION_APPEARANCES.long_stop} label={duration} />
        ) : (
          <Text variant="mono">{duration}</Text>
        )}
      </View>
    </Container>
  );
}

/** A job's stops in order. An admin can select one that is not at a site, to mark or unmark it as usual. */
export default function StopList({ job, stops, onSelect }) {
  const isAdmin = useIsAdmin();

  return (
    <Column>
      {stops.map((stop, index) => (
        <StopRow
          key={stop.startedAt}
          job={job}
          stop={stop}
          previousStop={stops[index - 1]}
          isLast={index === stops.length - 1}
          onPress={isAdmin && !stop.site ? () => onSelect(stop) : undefined}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, minHeight: sizes.touchTarget },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  dot: { width: SYMBOL_SIZE, height: SYMBOL_SIZE, borderRadius: radii.pill },
  connector: { flex: 1, width: 2 },
  texts: { paddingBottom: spacing.md },
});

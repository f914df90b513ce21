import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../components/ui';
import { useLocationText } from '../../hooks/useLocationText';
import { sizes, spacing } from '../../theme/tokens';
import StopList from './stops/StopList';
import StopsSheet from './stops/StopsSheet';

/** Where a live job's vehicle is, and a button for its stops so far. */
export default function VehicleLocationRow({ job, stops }) {
  const { t } = useTranslation();
  const { text } = useLocationText(job.lastPosition);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!text) return null;

  return (
    <Row>
      <Text variant="smallStrong" style={styles.location}>
        {text}
      </Text>
      {stops.length > 0 && (
        <Touchable onPress={() => setIsSheetOpen(true)} style={styles.button}>
          <Text variant="smallStrong" color="info">
            {t('map.trip.stopCount', { count: stops.length })}
          </Text>
          <Icon name="chevron-forward" size={16} color="info" />
        </Touchable>
      )}
      {isSheetOpen && (
        <StopsSheet
          title={t('map.trip.stops')}
          renderList={(selectStop) => <StopList job={job} stops={stops} onSelect={selectStop} />}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  location: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
});

import { useTranslation } from 'react-i18next';
import { formatCompactDuration } from '../../domain/map/stops';
import { formatDistance } from '../../utils/geography';
import { Figure, Row } from '../ui';

/** The figures of the API's `TripTotals`. */
export default function TripTotals({ totals, style }) {
  const { t } = useTranslation();

  return (
    <Row align="flex-start" gap="lg" canWrap style={style}>
      <Figure label={t('map.trip.driven')} value={formatDistance(totals.distanceKm * 1000)} />
      <Figure label={t('map.trip.moving')} value={formatCompactDuration(totals.movingSeconds * 1000)} />
      <Figure label={t('map.trip.stopped')} value={formatCompactDuration(totals.stoppedSeconds * 1000)} />
    </Row>
  );
}

import { useTranslation } from 'react-i18next';
import { isAtSite } from '../../domain/jobs';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { Badge, Figure, Row } from '../ui';
import { listAlertBadges } from './alertBadges';
import RouteNotes from './RouteNotes';
import TripFigures from './TripFigures';
import WindowEndFigure from './WindowEndFigure';

/** The middle of a vehicle's card. Each of `warnings` is the props of a Badge, or null. */
export default function VehicleStatus({ job, layers, warnings }) {
  const { t } = useTranslation();
  const speedKmh = job.lastPosition?.speedKmh;
  const hasCurrentSpeed =
    Number.isFinite(speedKmh) && !job.noSignalSince && !job.etaOutdatedSince && !isAtSite(job);
  const alertBadges = listAlertBadges(job, useCurrentTime());
  const badges = [...warnings, ...alertBadges]
    .filter(Boolean)
    .map((warning) => <Badge key={warning.label} {...warning} />);

  return (
    <>
      {badges.length > 0 && <Row canWrap>{badges}</Row>}
      <TripFigures job={job}>
        {hasCurrentSpeed ? (
          <Figure label={t('map.figure.speed')} value={t('map.speed', { value: Math.round(speedKmh) })} />
        ) : (
          <WindowEndFigure job={job} />
        )}
      </TripFigures>
      <RouteNotes job={job} layers={layers} />
    </>
  );
}

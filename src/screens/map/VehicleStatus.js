import { useTranslation } from 'react-i18next';
import TripFigures from '../../components/map/TripFigures';
import WindowEndFigure from '../../components/map/WindowEndFigure';
import { Badge, Figure, Row } from '../../components/ui';
import { isAtSite } from '../../domain/jobs';
import RouteNotes from './RouteNotes';

/** The middle of a vehicle's card. Each of `warnings` is the props of a Badge, or null. */
export default function VehicleStatus({ job, layers, warnings }) {
  const { t } = useTranslation();
  const speedKmh = job.lastPosition?.speedKmh;
  const hasCurrentSpeed = Number.isFinite(speedKmh) && !job.noSignalSince && !isAtSite(job);
  const badges = warnings.filter(Boolean).map((warning) => <Badge key={warning.label} {...warning} />);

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

import { useTranslation } from 'react-i18next';
import { isAtSite } from '../../domain/jobs';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDuration, formatTimestamp } from '../../utils/dates';
import { formatDistance } from '../../utils/geography';
import { Figure, Row } from '../ui';
import TimeFigure from './TimeFigure';

function TimeOnSiteFigure({ job, color }) {
  const { t } = useTranslation();
  const durationMs = useCurrentTime() - Date.parse(job.statusChangedAt);
  return <Figure color={color} label={t('map.figure.onSite')} value={formatDuration(durationMs)} />;
}

function ArrivalFigures({ job, color }) {
  const { t } = useTranslation();
  if (job.precedingJobRef) {
    return (
      <Figure
        color={color}
        label={t('map.figure.arrive')}
        value={t('map.afterJob', { ref: job.precedingJobRef })}
      />
    );
  }

  const note = job.etaOutdatedSince && t('map.asOf', { time: formatTimestamp(job.etaOutdatedSince) });
  const distance = Number.isFinite(job.remainingKm)
    ? formatDistance(job.remainingKm * 1000)
    : t('map.figure.unknown');

  return (
    <>
      <TimeFigure color={color} label={t('map.figure.arrive')} time={job.etaAt} note={note} />
      <Figure color={color} label={t('map.figure.toGo')} value={distance} />
    </>
  );
}

/** A live job's ETA and distance to go, or at a site its time on site. `children` are further figures. */
export default function TripFigures({ job, color, children }) {
  return (
    <Row align="flex-start" canWrap>
      {isAtSite(job) ? (
        <TimeOnSiteFigure job={job} color={color} />
      ) : (
        <ArrivalFigures job={job} color={color} />
      )}
      {children}
    </Row>
  );
}

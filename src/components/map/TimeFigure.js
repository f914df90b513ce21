import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { formatDay, formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Figure } from '../ui';

/** A Figure for an instant that may be unknown, with its day underneath when that is not today. */
export default function TimeFigure({ time, note, ...props }) {
  const { t } = useTranslation();
  if (!time) return <Figure value={t('map.figure.unknown')} {...props} />;
  return (
    <Figure
      value={formatTime(time)}
      note={joinDetails(!dayjs().isSame(time, 'day') && formatDay(time), note) || undefined}
      {...props}
    />
  );
}

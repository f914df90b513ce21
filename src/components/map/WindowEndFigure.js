import { useTranslation } from 'react-i18next';
import { getCurrentSiteField } from '../../domain/jobs';
import TimeFigure from './TimeFigure';

export default function WindowEndFigure({ job }) {
  const { t } = useTranslation();
  return <TimeFigure label={t('jobs.windowEnds')} time={job[getCurrentSiteField(job)].windowEnd} />;
}

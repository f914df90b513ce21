import { useTranslation } from 'react-i18next';
import { RowGroup, ValueRow } from '../../../components/ui';
import { formatWeight } from '../../../domain/weights';

const WEIGHT_FIELDS = ['plannedWeightT', 'loadedWeightT', 'deliveredWeightT'];

/** Cargo, weights and vehicle. `children` are rows above them. */
export default function LoadDetails({ job, children }) {
  const { t } = useTranslation();

  return (
    <RowGroup title={t('jobs.details.title')}>
      {children}
      <ValueRow label={t('jobs.details.cargo')} value={job.cargo} valueVariant="bodyStrong" />
      {WEIGHT_FIELDS.filter((field) => job[field]).map((field) => (
        <ValueRow key={field} label={t(`jobs.details.${field}`)} value={formatWeight(job[field])} />
      ))}
      <ValueRow label={t('jobs.details.vehicle')} value={job.vehicleReg || '–'} />
      {job.trailerReg && <ValueRow label={t('jobs.details.trailer')} value={job.trailerReg} />}
    </RowGroup>
  );
}

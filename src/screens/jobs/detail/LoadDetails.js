import { useTranslation } from 'react-i18next';
import { Avatar, IconButton, ItemRow, RowGroup, ValueRow } from '../../../components/ui';
import { useExternalApps } from '../../../hooks/useExternalApps';
import { useIsDriver } from '../../../hooks/useSession';
import { formatWeight } from '../../../utils/weights';

const WEIGHT_FIELDS = ['plannedWeightT', 'loadedWeightT', 'deliveredWeightT'];

/** Cargo, weights and vehicle, and whom to call: the transporter for a driver, the driver for staff. */
export default function LoadDetails({ job }) {
  const { t } = useTranslation();
  const { callPhone } = useExternalApps();
  const contact = useIsDriver()
    ? { name: job.transporterName, description: t('roles.transporter'), phone: job.transporterPhone }
    : { name: job.driverName, description: job.transporterName, phone: job.driverPhone };

  return (
    <RowGroup title={t('jobs.details.title')}>
      <ItemRow
        leading={<Avatar name={contact.name} />}
        title={contact.name}
        subtitle={contact.description}
        trailing={
          contact.phone && (
            <IconButton
              icon="call-outline"
              tone="info"
              label={t('common.callName', { name: contact.name })}
              onPress={() => callPhone(contact.phone)}
            />
          )
        }
      />
      <ValueRow label={t('jobs.details.cargo')} value={job.cargo} valueVariant="bodyStrong" />
      {WEIGHT_FIELDS.filter((field) => job[field]).map((field) => (
        <ValueRow key={field} label={t(`jobs.details.${field}`)} value={formatWeight(job[field])} />
      ))}
      <ValueRow label={t('jobs.details.vehicle')} value={job.vehicleReg} />
      {job.trailerReg && <ValueRow label={t('jobs.details.trailer')} value={job.trailerReg} />}
    </RowGroup>
  );
}

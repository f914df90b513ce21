import { useTranslation } from 'react-i18next';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useIsDriver } from '../../hooks/useSession';
import { Avatar, IconButton, ItemRow } from '../ui';

/** Whom to call about a job: the transporter for a driver, the driver for staff. */
export default function JobContactRow({ job }) {
  const { t } = useTranslation();
  const { callPhone } = useExternalApps();
  const contact = useIsDriver()
    ? { name: job.transporterName, description: t('roles.transporter'), phone: job.transporterPhone }
    : { name: job.driverName, description: job.transporterName, phone: job.driverPhone };

  return (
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
  );
}

import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../../components/ui';
import UserStatusBadge from '../../../components/users/UserStatusBadge';
import { getUserStatus } from '../../../domain/users';

/** Whether a driver is free, and whether any of their documents have expired. */
export default function AvailabilityBadges({ driver }) {
  const { t } = useTranslation();

  return (
    <Row canWrap gap="xs">
      <UserStatusBadge status={getUserStatus(driver)} />
      {driver.expiredDocumentCount > 0 && (
        <Badge
          tone="error"
          label={t('dispatch.drivers.expiredPapers', { count: driver.expiredDocumentCount })}
        />
      )}
    </Row>
  );
}

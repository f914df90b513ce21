import { useTranslation } from 'react-i18next';
import PersonStatusBadge from '../../../components/people/PersonStatusBadge';
import { Badge, Row } from '../../../components/ui';
import { getPersonStatus } from '../../../utils/people';

/** Whether a driver is free, and whether any of their papers have expired. */
export default function AvailabilityBadges({ driver }) {
  const { t } = useTranslation();

  return (
    <Row canWrap gap="xs">
      <PersonStatusBadge status={getPersonStatus(driver)} />
      {driver.expiredDocumentCount > 0 && (
        <Badge
          tone="error"
          label={t('dispatch.drivers.expiredPapers', { count: driver.expiredDocumentCount })}
        />
      )}
    </Row>
  );
}

import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../../components/ui';

const AVAILABILITY_TONES = { deactivated: 'neutral', onJob: 'info', assigned: 'warning', free: 'success' };

function getAvailability(driver) {
  if (!driver.active) return 'deactivated';
  if (driver.isOnJob) return 'onJob';
  return driver.openJobCount > 0 ? 'assigned' : 'free';
}

/** Whether a driver is free, and whether any of their papers have expired. */
export default function AvailabilityBadges({ driver }) {
  const { t } = useTranslation();
  const availability = getAvailability(driver);

  return (
    <Row canWrap gap="xs">
      <Badge
        tone={AVAILABILITY_TONES[availability]}
        label={t(`dispatch.drivers.availability.${availability}`, { count: driver.openJobCount })}
      />
      {driver.expiredDocumentCount > 0 && (
        <Badge
          tone="error"
          label={t('dispatch.drivers.expiredPapers', { count: driver.expiredDocumentCount })}
        />
      )}
    </Row>
  );
}

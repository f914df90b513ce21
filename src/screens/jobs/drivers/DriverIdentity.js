import { Avatar, Column, Text } from '../../../components/ui';
import AvailabilityBadges from './AvailabilityBadges';

/** The start of a row about a driver. Availability shows once the driver's full record has loaded. */
export default function DriverIdentity({ driver, subtitle }) {
  return (
    <>
      <Avatar name={driver.name} />
      <Column flex={1} gap="xs">
        <Column>
          <Text variant="bodyStrong" numberOfLines={2}>
            {driver.name}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="small" color="textMuted" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </Column>
        {driver.role && <AvailabilityBadges driver={driver} />}
      </Column>
    </>
  );
}

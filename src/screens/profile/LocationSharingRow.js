import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, IconTile, ItemRow } from '../../components/ui';
import { canReadLocation, SHARING_APPEARANCES } from '../../domain/locationSharing';
import { useLocationAccess, useSharingStatus } from '../../hooks/useTracking';

/** The Profile row. It reports missing access with no active job too, so that the driver can fix it in advance. */
export default function LocationSharingRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const access = useLocationAccess();
  const status = useSharingStatus();
  const isOff = access !== null && !canReadLocation(access);
  const { tone } = SHARING_APPEARANCES[isOff ? 'paused' : status];

  return (
    <ItemRow
      leading={<IconTile icon="location-outline" tone={tone} />}
      title={t('tracking.title')}
      subtitle={t(isOff ? 'tracking.row.turnOnHint' : 'tracking.row.scope')}
      trailing={
        <Badge tone={tone} label={t(isOff ? 'tracking.row.off' : `tracking.status.${status}.badge`)} />
      }
      onPress={() => navigation.navigate('LocationAccess')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SHARING_APPEARANCES } from '../../constants/tracking';
import { useLocationAccess, useSharingStatus } from '../../hooks/useTracking';
import { canReadLocation } from '../../utils/locationAccess';
import { Badge, IconTile, ItemRow } from '../ui';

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

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSharingStatus } from '../../hooks/useTracking';
import { Banner } from '../ui';

export default function LocationBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useSharingStatus() !== 'paused') return null;

  return (
    <Banner
      background="danger"
      icon="location-outline"
      text={t('tracking.pausedBanner')}
      action={{ label: t('tracking.turnOn'), onPress: () => navigation.navigate('LocationAccess') }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharingStatus } from '../hooks/useTracking';
import ConnectionBanner from './ConnectionBanner';
import CriticalIssueBanner from './issues/CriticalIssueBanner';
import ArrivalBanner from './tracking/ArrivalBanner';
import { Banner } from './ui';

function LocationBanner() {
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

/** The conditions that every signed-in screen reports under its header. */
function StatusBanners() {
  return (
    <View>
      <CriticalIssueBanner />
      <ConnectionBanner />
      <LocationBanner />
      <ArrivalBanner />
    </View>
  );
}

export default memo(StatusBanners);

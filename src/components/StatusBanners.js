import { memo } from 'react';
import { View } from 'react-native';
import ConnectionBanner from './ConnectionBanner';
import CriticalIssueBanner from './issues/CriticalIssueBanner';
import ArrivalBanner from './tracking/ArrivalBanner';
import LocationBanner from './tracking/LocationBanner';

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

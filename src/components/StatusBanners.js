import { View } from 'react-native';
import ConnectionBanner from './ConnectionBanner';
import ArrivalBanner from './tracking/ArrivalBanner';
import LocationBanner from './tracking/LocationBanner';

/** The conditions that every signed-in screen reports under its header. */
export default function StatusBanners() {
  return (
    <View>
      <ConnectionBanner />
      <LocationBanner />
      <ArrivalBanner />
    </View>
  );
}

import { View } from 'react-native';
import ConnectionBanner from './ConnectionBanner';

/** The conditions that every signed-in screen reports under its header. */
export default function StatusBanners() {
  return (
    <View>
      <ConnectionBanner />
    </View>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/useTheme';

/** The background of a header, under the status bar too. `isFilled` makes it the top of the blue gradient. */
export default function HeaderSurface({ isFilled = false, children }) {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  const isFocused = useIsFocused();
  const colorStyle = isFilled
    ? { backgroundColor: colors.gradientStart }
    : { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border };

  return (
    <View style={[{ paddingTop }, colorStyle]}>
      {isFilled && isFocused && <StatusBar style="light" />}
      {children}
    </View>
  );
}

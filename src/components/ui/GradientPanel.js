import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../../hooks/useTheme';

/**
 * The blue brand surface. Text on it uses the `onFill` colours.
 *
 *   <GradientPanel style={styles.header}>…</GradientPanel>
 */
export default function GradientPanel(props) {
  const { colors } = useTheme();
  return <LinearGradient colors={[colors.gradientStart, colors.gradientEnd]} {...props} />;
}

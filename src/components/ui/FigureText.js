import { StyleSheet, Text as NativeText } from 'react-native';
import { useTextStyles } from '../../hooks/useSettings';
import { MONO } from '../../theme/typography';
import Text from './Text';

/**
 * A large number with its unit. A monospaced space is as wide as the gap between two figures, so it is narrowed.
 *
 *   <FigureText value="312 km" />
 */
export default function FigureText({ value, variant = 'monoLarge', color }) {
  const isMonospaced = useTextStyles()[variant].fontFamily === MONO;

  return (
    <Text variant={variant} color={color}>
      {value.split(/(\s)/).map((part, index) =>
        part.trim() ? (
          part
        ) : (
          <NativeText key={index} style={isMonospaced && styles[variant]}>
            {part}
          </NativeText>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  monoLarge: { letterSpacing: -6 },
  monoDisplay: { letterSpacing: -10 },
});

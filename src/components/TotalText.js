import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTextStyles } from '../hooks/useSettings';
import { MAX_FONT_SCALE } from '../theme/typography';
import { FigureText } from './ui';

/**
 * The main figure of a GradientCard. It uses a smaller size when it would otherwise wrap between its digits.
 *
 *   <TotalText value="R 994,482.00" />
 */
export default function TotalText({ value }) {
  const { width, fontScale } = useWindowDimensions();
  const layoutKey = [value, width, fontScale].join();
  const [wrappedLayoutKey, setWrappedLayoutKey] = useState(null);
  const maxLineHeight = Math.ceil(useTextStyles().monoDisplay.lineHeight * MAX_FONT_SCALE) + 1;

  function detectWrapping({ nativeEvent }) {
    if (nativeEvent.layout.height > maxLineHeight) setWrappedLayoutKey(layoutKey);
  }

  return (
    <View key={layoutKey} onLayout={detectWrapping}>
      <FigureText
        variant={layoutKey === wrappedLayoutKey ? 'monoLarge' : 'monoDisplay'}
        color="onFill"
        value={value}
      />
    </View>
  );
}

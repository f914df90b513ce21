import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

/** A whole image, centred in its parent, with a background behind its transparent pixels. */
export default function ContainedImage({ uri, ...imageProps }) {
  const { colors } = useTheme();
  const [size, setSize] = useState(null);

  return (
    <>
      {/* A view box is fitted by the same rule as `contentFit="contain"`. */}
      {size && (
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox={`0 0 ${size.width} ${size.height}`}
          style={StyleSheet.absoluteFill}
        >
          <Rect width={size.width} height={size.height} fill={colors.imageBackground} />
        </Svg>
      )}
      <Image
        source={{ uri }}
        contentFit="contain"
        cachePolicy="memory"
        onLoad={({ source }) => setSize(source)}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </>
  );
}

import { Image } from 'expo-image';
import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createZoomGesture } from './createZoomGesture';

export default function ZoomableImage({ uri, label, onError }) {
  const [{ gesture, transform, onLayout }] = useState(createZoomGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.frame}>
        <Animated.View style={[styles.fill, { transform }]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={false}
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});

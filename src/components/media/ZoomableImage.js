import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import ContainedImage from './ContainedImage';
import { createZoomGesture } from './createZoomGesture';

export default function ZoomableImage({ uri, label, onError }) {
  const [{ gesture, transform, onLayout }] = useState(createZoomGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.frame}>
        <Animated.View style={[styles.fill, { transform }]}>
          <ContainedImage
            uri={uri}
            accessible
            accessibilityLabel={label}

            allowDownscaling={false}
            onError={onError}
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

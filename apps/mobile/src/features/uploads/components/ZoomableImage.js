import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '../../../components/ui';
import { spacing } from '../../../theme';

const DOUBLE_TAP_SCALE = 3;
// A long screenshot is a narrow strip at scale 1.
const MAX_SCALE = 12;
const SWIPE_DISTANCE = 60;

/** `onSwipe` receives 1 or -1 when the image is dragged sideways at scale 1. */
export function ZoomableImage({ photo, label, onSwipe }) {
  const { width, height } = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(false);
  const scale = useSharedValue(1);
  // In unscaled points, so that zooming keeps the same point at the centre.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveBy(changeX, changeY) {
    'worklet';
    const overflowRatio = (1 - 1 / scale.get()) / 2;
    offsetX.set(clamp(offsetX.get() + changeX / scale.get(), -width * overflowRatio, width * overflowRatio));
    offsetY.set(clamp(offsetY.get() + changeY / scale.get(), -height * overflowRatio, height * overflowRatio));
  }

  const pinch = Gesture.Pinch().onChange((event) => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    moveBy(0, 0);
  });
  const pan = Gesture.Pan()
    .onChange((event) => moveBy(event.changeX, event.changeY))
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(spacing.xl)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }, { translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
          <Image
            source={photo.url}
            placeholder={photo.thumbnailUrl}
            placeholderContentFit="contain"
            contentFit="contain"
            // Android crashes on drawing a bitmap above 100 MB, which a camera's original can exceed.
            allowDownscaling={Boolean(photo.isOriginal)}
            accessible
            accessibilityLabel={label}
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        {hasFailed && (
          <Text role="alert" color="onGradient" align="center" style={styles.error}>
            This photo didn’t load. Check your connection, then open it again.
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  error: { padding: spacing.xl, backgroundColor: 'black' },
});

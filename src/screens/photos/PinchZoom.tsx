import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;

/** Magnifies its content under two fingers. It springs back on release, so one finger still pages. */
export function PinchZoom({ children }: { readonly children: ReactNode }): ReactNode {
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const startPoint = useSharedValue({ x: 0, y: 0 });

  const pinchGesture = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => startPoint.set({ x: focalX, y: focalY }))
    .onUpdate((event) => {
      // The focal point jumps to the remaining finger when one lifts.
      if (event.numberOfPointers < 2) return;
      const nextScale = Math.min(MAX_SCALE, Math.max(1, event.scale));
      scale.set(nextScale);
      translateX.set(event.focalX - startPoint.get().x * nextScale);
      translateY.set(event.focalY - startPoint.get().y * nextScale);
    })
    .onFinalize(() => {
      scale.set(withTiming(1));
      translateX.set(withTiming(0));
      translateY.set(withTiming(0));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'top left' },
});

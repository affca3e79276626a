import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, type NativeTouchEvent, StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

type TouchStart = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

/** Absorbs the second tap of a double tap, which could hit a button that has replaced the first. */
export function DoubleTapGuard({ children }: { readonly children: ReactNode }): ReactNode {
  const previousTouchRef = useRef<TouchStart>(undefined);

  function isRepeatedTap({ nativeEvent }: GestureResponderEvent): boolean {
    const { pageX, pageY, timestamp } = nativeEvent;
    const previousTouch = previousTouchRef.current;
    previousTouchRef.current = { pageX, pageY, timestamp };
    return (
      previousTouch !== undefined &&
      timestamp - previousTouch.timestamp < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(pageX - previousTouch.pageX, pageY - previousTouch.pageY) < DOUBLE_TAP_RADIUS
    );
  }

  return (
    <View style={styles.container} onStartShouldSetResponderCapture={isRepeatedTap}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

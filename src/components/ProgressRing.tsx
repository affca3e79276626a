import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeContext';

interface ProgressRingProps {
  readonly size: number;
  readonly strokeWidth: number;
  /** From 0 to 1. A larger value fills the ring. */
  readonly fraction: number;
  readonly color: ColorName;
  readonly children: ReactNode;
}

export function ProgressRing({
  size,
  strokeWidth,
  fraction,
  color,
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const center = size / 2;
  const circleProps = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circleProps.r;

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.track} />
        <Circle
          {...circleProps}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[circumference * fraction, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
});

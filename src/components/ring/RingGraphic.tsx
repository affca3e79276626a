import { type ReactNode, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, G, Line, Path, Svg } from 'react-native-svg';

import {
  AVERAGE_FOALING_DAY,
  getGestationFraction,
  WINDOW_END_DAY,
  WINDOW_START_DAY,
} from '@/models/gestation';
import { useTheme } from '@/theme/ThemeContext';

import { ChartLabel } from '../ChartLabel';
import {
  buildArcPath,
  getDayPoint,
  getRingPoint,
  RING_HEIGHT,
  RING_LENGTH,
  RING_RADIUS,
  RING_WIDTH,
} from './ringGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const TRACK_PATH = buildArcPath(1, WINDOW_END_DAY);
const WINDOW_PATH = buildArcPath(WINDOW_START_DAY, WINDOW_END_DAY);
const TICK_START = getDayPoint(AVERAGE_FOALING_DAY, -14);
const TICK_END = getDayPoint(AVERAGE_FOALING_DAY, 14);
const WINDOW_END_POINT = getDayPoint(WINDOW_END_DAY);
const LABELLED_DAYS = [WINDOW_START_DAY, AVERAGE_FOALING_DAY, WINDOW_END_DAY];
const FILL_DURATION_MS = 900;

export interface RingGraphicProps {
  readonly gestationDay: number;
  readonly eventDays?: readonly number[];
  /** `false` renders the final frame at once, for an image capture. */
  readonly isAnimated?: boolean;
}

export function RingGraphic({
  gestationDay,
  eventDays = [],
  isAnimated = true,
}: RingGraphicProps): ReactNode {
  const { colors } = useTheme();
  const fraction = getGestationFraction(gestationDay);
  const progress = useSharedValue(isAnimated ? 0 : fraction);

  // withTiming follows the system's Reduce Motion setting.
  useEffect(() => {
    progress.set(
      withTiming(fraction, { duration: FILL_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [fraction, progress]);

  const progressProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - progress.get()),
  }));
  const markerProps = useAnimatedProps(() => {
    const { x, y } = getRingPoint(progress.get(), RING_RADIUS);
    return { cx: x, cy: y };
  });
  const dotDays = [...new Set(eventDays)].filter((day) => day < WINDOW_START_DAY);

  return (
    <Svg width={RING_WIDTH} height={RING_HEIGHT}>
      <G fill="none">
        <Path d={TRACK_PATH} stroke={colors.track} strokeWidth={14} strokeLinecap="round" />
        <Path d={WINDOW_PATH} stroke={colors.window} strokeWidth={22} />
        <Circle cx={WINDOW_END_POINT.x} cy={WINDOW_END_POINT.y} r={11} fill={colors.window} />
        <AnimatedPath
          d={TRACK_PATH}
          stroke={colors.primary}
          strokeWidth={14}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH, 2 * RING_LENGTH]}
          animatedProps={progressProps}
        />
      </G>
      {dotDays.map((day) => {
        const { x, y } = getDayPoint(day);
        const fill = day <= gestationDay ? colors.primaryText : colors.outline;
        return <Circle key={day} cx={x} cy={y} r={2.5} fill={fill} />;
      })}
      <Line
        x1={TICK_START.x}
        y1={TICK_START.y}
        x2={TICK_END.x}
        y2={TICK_END.y}
        stroke={colors.windowText}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {LABELLED_DAYS.map((day) => (
        <ChartLabel
          key={day}
          {...getDayPoint(day, 28)}
          text={day}
          color="windowText"
          isBold={day === AVERAGE_FOALING_DAY}
        />
      ))}
      <AnimatedCircle
        r={9.5}
        fill={colors.card}
        stroke={colors.primary}
        strokeWidth={4}
        animatedProps={markerProps}
      />
    </Svg>
  );
}

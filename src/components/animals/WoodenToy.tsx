import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Ellipse, Svg } from 'react-native-svg';

import type { Animal } from '@/models/growth';
import { ILLUSTRATION_COLORS } from '@/theme/illustrationColors';

import { AnimalFigure } from './AnimalFigure';
import { LAYER_COUNT, projectLayer } from './turntableGeometry';

const { cream, sand, wood, darkWood } = ILLUSTRATION_COLORS;

const FIGURE_SIZE = 192;
const TOY_HEIGHT = 212;
const DISC_RADIUS = 116;
const DISC_CENTER_Y = 176;
const DISC_THICKNESS = 7;
const DISC_PERSPECTIVE_SCALE = 0.22;

/** Bands of two colours, like plywood. */
const LAYER_COLORS = Array.from({ length: LAYER_COUNT }, (_, index) =>
  index % 4 < 2 ? darkWood : wood,
);

interface RotationProps {
  readonly angleDegrees: SharedValue<number>;
}

interface ToyLayerProps extends RotationProps {
  readonly layerIndex: number;
  readonly children: ReactNode;
}

function ToyLayer({ angleDegrees, layerIndex, children }: ToyLayerProps): ReactNode {
  const projectionStyle = useAnimatedStyle(() => {
    const { translateX, scaleX } = projectLayer(angleDegrees.get(), layerIndex);
    return { transform: [{ translateX }, { scaleX }] };
  });
  return <Animated.View style={[styles.layer, projectionStyle]}>{children}</Animated.View>;
}

function Disc({ angleDegrees }: RotationProps): ReactNode {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-angleDegrees.get()}deg` }],
  }));
  const ellipseProps = {
    cx: DISC_RADIUS,
    rx: DISC_RADIUS,
    ry: DISC_RADIUS * DISC_PERSPECTIVE_SCALE,
  };
  return (
    <>
      <Svg width={2 * DISC_RADIUS} height={TOY_HEIGHT}>
        <Ellipse {...ellipseProps} cy={DISC_CENTER_Y + DISC_THICKNESS} fill={sand} />
        <Ellipse {...ellipseProps} cy={DISC_CENTER_Y} fill={cream} />
      </Svg>
      {/* Two views, because Android drops the skew of a combined scale and rotation. */}
      <View style={styles.discMarks}>
        <Animated.View style={rotationStyle}>
          <Svg width={2 * DISC_RADIUS} height={2 * DISC_RADIUS} viewBox="-100 -100 200 200">
            <Circle
              r={88}
              fill="none"
              stroke={sand}
              strokeWidth={10}
              strokeDasharray={[(2 * Math.PI * 88) / 32]}
            />
          </Svg>
        </Animated.View>
      </View>
    </>
  );
}

/** Each layer is drawn once. Rotation changes only view transforms, on the UI thread. */
export function WoodenToy({
  animal,
  angleDegrees,
}: RotationProps & { readonly animal: Animal }): ReactNode {
  return (
    <View style={styles.toy}>
      <Disc angleDegrees={angleDegrees} />
      {LAYER_COLORS.map((color, layerIndex) => (
        <ToyLayer key={layerIndex} angleDegrees={angleDegrees} layerIndex={layerIndex}>
          <AnimalFigure animal={animal} size={FIGURE_SIZE} silhouetteColor={color} />
        </ToyLayer>
      ))}
      <ToyLayer angleDegrees={angleDegrees} layerIndex={LAYER_COUNT}>
        <AnimalFigure animal={animal} size={FIGURE_SIZE} />
      </ToyLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  toy: { alignSelf: 'center', overflow: 'hidden', pointerEvents: 'none' },
  layer: { position: 'absolute', top: 0, left: DISC_RADIUS - FIGURE_SIZE / 2 },
  discMarks: {
    position: 'absolute',
    top: DISC_CENTER_Y - DISC_RADIUS,
    transform: [{ scaleY: DISC_PERSPECTIVE_SCALE }],
  },
});

import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import type { LandscapePalette } from '@/theme/landscapes';

import { type HorseFigure, Horses } from './Horses';

const STAR_POSITIONS = [
  [40, 120],
  [96, 150],
  [205, 140],
  [352, 128],
  [250, 108],
  [20, 160],
] as const;
const TREE_TRANSFORMS = [
  'translate(52 172) scale(0.8)',
  'translate(68 171) scale(0.6)',
  'translate(128 174) scale(0.55)',
];

// The scene spans x 0 to 390. The hills continue level on both sides to fill wider screens.
const FAR_HILL_PATH =
  'M-900 190H-60Q-20 191 0 182C50 160 110 160 170 182S300 206 390 180Q420 172 470 172H1290V260H-900Z';
const MIDDLE_HILL_PATH =
  'M-900 210H-50Q-20 210 0 204C70 184 140 196 210 206S330 206 390 196H1290V260H-900Z';
const NEAR_HILL_PATH = 'M-900 232H0C90 226 190 208 290 209C330 209 360 212 390 217H1290V260H-900Z';
const FENCE_PATH =
  'M14 206v13M40 203v14M66 202v14M92 202v14M118 203v14M144 205v13M0 211C50 203 100 204 150 209M0 216C50 208 100 209 150 214';

/** The part of the scene that always stays visible; extra height shows more sky. */
const VIEW_BOXES = { wide: '0 100 390 160', close: '194 110 196 140' };

interface LandscapeProps {
  readonly palette: LandscapePalette;
  readonly figure?: HorseFigure;
  readonly framing?: keyof typeof VIEW_BOXES;
}

/** Fills its parent with the wallpaper scene, anchored to the bottom edge. */
export const Landscape = memo(function Landscape({
  palette,
  figure,
  framing = 'wide',
}: LandscapeProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: palette.skyTop }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOXES[framing]}
        preserveAspectRatio="xMidYMax meet"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.skyTop} />
            <Stop offset="0.7" stopColor={palette.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect x={-900} y={70} width={2190} height={190} fill={`url(#${gradientId})`} />
        {palette.isDark &&
          STAR_POSITIONS.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={0.9} fill={palette.sun} opacity={0.6} />
          ))}
        <Circle cx={292} cy={168} r={44} fill={palette.sun} opacity={0.9} />
        <Path d={FAR_HILL_PATH} fill={palette.farHill} />
        {TREE_TRANSFORMS.map((transform) => (
          <G key={transform} transform={transform} fill={palette.middleHill}>
            <Rect x={-1} y={-8} width={2} height={10} />
            <Ellipse cy={-17} rx={8} ry={13} />
          </G>
        ))}
        <Path d={MIDDLE_HILL_PATH} fill={palette.middleHill} />
        <Path
          d={FENCE_PATH}
          fill="none"
          stroke={palette.skyBottom}
          strokeWidth={1.6}
          strokeLinecap="round"
          opacity={0.75}
        />
        <Path d={NEAR_HILL_PATH} fill={palette.nearHill} />
        {figure && (
          <Horses figure={figure} color={palette.horse} centerX={290} groundY={213} scale={0.255} />
        )}
      </Svg>
    </View>
  );
});

import { type ComponentType, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import type { GuideKey } from '@/models/guides';
import type { WallpaperId } from '@/models/mare';
import { getLandscapePalette } from '@/theme/landscapes';
import { useTheme } from '@/theme/ThemeContext';

import {
  type DrawingProps,
  NewbornDrawing,
  RestingMareDrawing,
  SpringMareDrawing,
  StableDrawing,
  StopwatchDrawing,
  WinterMareDrawing,
} from './horseDrawings';
import {
  ChecklistDrawing,
  FeedDrawing,
  MilkTestDrawing,
  SacComparisonDrawing,
  StethoscopeDrawing,
  TwinScanDrawing,
} from './objectDrawings';

/** Each drawing fits a 140 × 120 box and stands on y = 106. */
const SCENES: Record<GuideKey, { paletteId: WallpaperId; Drawing: ComponentType<DrawingProps> }> = {
  checklist: { paletteId: 'harvest', Drawing: ChecklistDrawing },
  feeding: { paletteId: 'meadow', Drawing: FeedDrawing },
  earlyPregnancy: { paletteId: 'meadow', Drawing: SpringMareDrawing },
  laterPregnancy: { paletteId: 'winter', Drawing: WinterMareDrawing },
  twins: { paletteId: 'harvest', Drawing: TwinScanDrawing },
  placentitis: { paletteId: 'dawn', Drawing: StethoscopeDrawing },
  foalingSigns: { paletteId: 'night', Drawing: StableDrawing },
  milkTesting: { paletteId: 'meadow', Drawing: MilkTestDrawing },
  birth: { paletteId: 'harvest', Drawing: StopwatchDrawing },
  redBag: { paletteId: 'dawn', Drawing: SacComparisonDrawing },
  newborn: { paletteId: 'dawn', Drawing: NewbornDrawing },
  mareAfterwards: { paletteId: 'meadow', Drawing: RestingMareDrawing },
};

// The hills extend past the box on both sides to fill a wide card.
const FAR_HILL_PATH = 'M-400 84Q-260 60-160 84T0 80T150 82T320 76T540 84V121H-400Z';
const MIDDLE_HILL_PATH = 'M-400 92Q-200 108-90 92T70 96T240 90T540 96V121H-400Z';
const NEAR_HILL_PATH = 'M-400 112H-140Q70 94 280 112H540V121H-400Z';

/** Fills its parent with the guide's scene, anchored to the bottom edge. */
export const GuideIllustration = memo(function GuideIllustration({
  guideKey,
}: {
  readonly guideKey: GuideKey;
}): ReactNode {
  const { paletteId, Drawing } = SCENES[guideKey];
  const { colors, isDark } = useTheme();
  const palette = getLandscapePalette(paletteId, isDark);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: palette.skyTop }]}>
      <Svg width="100%" height="100%" viewBox="0 0 140 120" preserveAspectRatio="xMidYMax meet">
        <Circle cx={70} cy={64} r={54} fill={palette.skyBottom} />
        <Path d={FAR_HILL_PATH} fill={palette.farHill} />
        <Path d={MIDDLE_HILL_PATH} fill={palette.middleHill} />
        <Path d={NEAR_HILL_PATH} fill={palette.nearHill} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Drawing horseColor={isDark ? colors.window : palette.horse} />
        </G>
      </Svg>
    </View>
  );
});

import type { ReactNode } from 'react';
import { Circle, Line, Path, Svg } from 'react-native-svg';

import { ChartLabel } from '@/components/ChartLabel';
import { useTranslation } from '@/i18n/TranslationContext';
import { getRelativeFoalingDensity } from '@/models/foalingDistribution';
import { AVERAGE_FOALING_DAY, WINDOW_END_DAY, WINDOW_START_DAY } from '@/models/gestation';
import { useTheme } from '@/theme/ThemeContext';

const FIRST_DAY = 302;
const LAST_DAY = 384;
const HEIGHT = 172;
const PEAK_Y = 36;
const BASELINE_Y = 148;
const TODAY_LABEL_Y = 8;
const TODAY_LABEL_HALF_WIDTH = 52;

interface FoalingCurveProps {
  readonly gestationDay: number;
  readonly width: number;
}

/** The spread of foalings by gestation day. A day off the axis is marked at the nearest end. */
export function FoalingCurve({ gestationDay, width }: FoalingCurveProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const getX = (day: number): number => ((day - FIRST_DAY) / (LAST_DAY - FIRST_DAY)) * width;
  const getY = (day: number): number =>
    BASELINE_Y - getRelativeFoalingDensity(day) * (BASELINE_Y - PEAK_Y);

  function buildCurvePath(startDay: number, endDay: number): string {
    const days = Array.from({ length: endDay - startDay + 1 }, (_, index) => startDay + index);
    return `M${days.map((day) => `${getX(day)} ${getY(day)}`).join('L')}`;
  }

  const windowArea = `${buildCurvePath(WINDOW_START_DAY, WINDOW_END_DAY)}V${BASELINE_Y}H${getX(WINDOW_START_DAY)}Z`;
  const markerDay = Math.min(LAST_DAY - 3, Math.max(FIRST_DAY + 3, gestationDay));
  const markerX = getX(markerDay);
  const arrowOffset = Math.sign(gestationDay - markerDay) * 8;
  const labelX = Math.min(
    width - TODAY_LABEL_HALF_WIDTH,
    Math.max(TODAY_LABEL_HALF_WIDTH, markerX),
  );
  const averageX = getX(AVERAGE_FOALING_DAY);

  return (
    <Svg width={width} height={HEIGHT}>
      <Line x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.border} />
      <Path d={windowArea} fill={colors.window} opacity={0.45} />
      <Path
        d={buildCurvePath(FIRST_DAY, LAST_DAY)}
        fill="none"
        stroke={colors.windowText}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d={`M${averageX} ${getY(AVERAGE_FOALING_DAY)}V${BASELINE_Y}`}
        stroke={colors.windowText}
        strokeDasharray="3 4"
      />
      {[WINDOW_START_DAY, AVERAGE_FOALING_DAY, WINDOW_END_DAY].map((day) => (
        <ChartLabel
          key={day}
          x={getX(day)}
          y={BASELINE_Y + 14}
          text={day}
          color="windowText"
          isBold={day === AVERAGE_FOALING_DAY}
        />
      ))}
      <Path d={`M${markerX} 20V${BASELINE_Y}`} stroke={colors.primary} strokeWidth={2} />
      {arrowOffset === 0 ? (
        <Circle
          cx={markerX}
          cy={getY(markerDay)}
          r={6}
          fill={colors.card}
          stroke={colors.primary}
          strokeWidth={3}
        />
      ) : (
        <Path d={`M${markerX} 20l${arrowOffset} 7l${-arrowOffset} 7Z`} fill={colors.primary} />
      )}
      <ChartLabel
        x={labelX}
        y={TODAY_LABEL_Y}
        text={t('gestation.todayMarker', { day: gestationDay })}
        color="primary"
        isBold
      />
    </Svg>
  );
}

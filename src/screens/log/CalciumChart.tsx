import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Polyline, Rect, Svg } from 'react-native-svg';

import { ChartLabel } from '@/components/ChartLabel';
import { useTranslation } from '@/i18n/TranslationContext';
import type { CalciumReading } from '@/models/milkCalcium';
import { buildCalciumChart, findNearestPoint } from '@/selectors/calciumChart';
import { useTheme } from '@/theme/ThemeContext';

const HEIGHT = 172;

/** With more readings the markers would overlap and hide the line. */
const MAX_MARKED_READING_COUNT = 30;

interface CalciumChartProps {
  readonly readings: readonly CalciumReading[];
  readonly width: number;
  readonly label: string;
  readonly selectedId: string;
  readonly onSelect: (entryId: string) => void;
}

export function CalciumChart({
  readings,
  width,
  label,
  selectedId,
  onSelect,
}: CalciumChartProps): ReactNode {
  const { formatShortDate } = useTranslation();
  const { colors } = useTheme();
  const chart = buildCalciumChart(readings, width, HEIGHT);
  if (!chart) return null;

  const { plot, points, thresholdY } = chart;
  const selectedPoint = points.find(({ reading }) => reading.id === selectedId);
  const buildGridLine = (y: number): string => `M${plot.left} ${y}H${plot.right}`;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.chart}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onSelect(findNearestPoint(points, nativeEvent.locationX, nativeEvent.locationY).reading.id)
      }
    >
      <Svg width={width} height={HEIGHT}>
        <Rect
          x={plot.left}
          y={plot.top}
          width={plot.right - plot.left}
          height={thresholdY - plot.top}
          fill={colors.windowSoft}
        />
        {chart.valueTicks.map(({ y, ppm }) => (
          <G key={ppm}>
            {y > thresholdY && <Path d={buildGridLine(y)} stroke={colors.border} />}
            <ChartLabel x={plot.left - 6} y={y} text={ppm} anchor="end" />
          </G>
        ))}
        <Path d={buildGridLine(thresholdY)} stroke={colors.windowText} strokeDasharray="4 4" />
        {chart.dateTicks.map(({ x, date }) => (
          <ChartLabel key={date} x={x} y={plot.bottom + 16} text={formatShortDate(date)} />
        ))}
        <G stroke={colors.primary} strokeWidth={2} strokeLinejoin="round">
          <Polyline points={points.map(({ x, y }) => `${x},${y}`).join(' ')} fill="none" />
          {points.length <= MAX_MARKED_READING_COUNT &&
            points.map(({ x, y, reading }) => (
              <Circle key={reading.id} cx={x} cy={y} r={3.5} fill={colors.card} />
            ))}
        </G>
        {selectedPoint && (
          <Circle cx={selectedPoint.x} cy={selectedPoint.y} r={7} fill={colors.primary} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The container is the touch target, so that a tap's location is in chart coordinates.
  chart: { pointerEvents: 'box-only' },
});

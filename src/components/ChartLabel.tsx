import type { ReactNode } from 'react';
import { type TextAnchor, Text as SvgText } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeContext';
import { FONT_FAMILIES } from '@/theme/typography';

interface ChartLabelProps {
  readonly x: number;
  readonly y: number;
  readonly text: string | number;
  readonly anchor?: TextAnchor;
  readonly color?: ColorName;
  readonly isBold?: boolean;
}

/** Text inside an `Svg`, vertically centred on `y`. */
export function ChartLabel({
  x,
  y,
  text,
  anchor = 'middle',
  color = 'textMuted',
  isBold = false,
}: ChartLabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y + 4}
      textAnchor={anchor}
      fontSize={12}
      fontFamily={FONT_FAMILIES[isBold ? 'semibold' : 'regular']}
      fill={colors[color]}
    >
      {String(text)}
    </SvgText>
  );
}

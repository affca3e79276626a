import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Ellipse, Svg } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { type HorseFigure, Horses } from './Horses';

interface VignetteProps {
  readonly figure: HorseFigure;
  readonly icon?: IconName;
}

/** The drawing of an empty or locked state: horses against the sun, with the topic's icon. */
export function Vignette({ figure, icon }: VignetteProps): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={200} height={132}>
        <Circle cx={100} cy={62} r={60} fill={colors.windowSoft} />
        <Ellipse cx={100} cy={118} rx={96} ry={13} fill={colors.primarySoft} />
        <Horses
          figure={figure}
          color={isDark ? colors.window : colors.text}
          centerX={100}
          groundY={119}
          scale={0.31}
        />
      </Svg>
      {icon && (
        <View style={styles.icon}>
          <IconTile icon={icon} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 0, right: 16 },
});

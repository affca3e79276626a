import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { FOAL_PATHS, MARE_PATHS } from '@/theme/horsePaths';
import { useTheme } from '@/theme/ThemeContext';

const LIGHT_COAT_COLORS = ['#7B4A2D', '#A9602B', '#6E6A66', '#33261F', '#8F6F3F'];
const DARK_COAT_COLORS = ['#E0B15A', '#D9915A', '#BDB7AE', '#C9A58A', '#E6D3AE'];

const HEADS = {
  mare: { paths: MARE_PATHS, viewBox: '2 4 140 140' },
  foal: { paths: FOAL_PATHS, viewBox: '6 86 116 116' },
};

interface AvatarProps {
  /** Selects the coat colour of the drawn head, so that each horse keeps her own. */
  readonly name: string;
  readonly photoUri?: string;
  readonly kind?: keyof typeof HEADS;
  readonly size?: number;
}

/** The drawn head stays under the photo, so it also covers a missing file. */
export function Avatar({ name, photoUri, kind = 'mare', size = 48 }: AvatarProps): ReactNode {
  const { colors, isDark } = useTheme();
  const coatColors = isDark ? DARK_COAT_COLORS : LIGHT_COAT_COLORS;
  const nameHash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { paths, viewBox } = HEADS[kind];
  const circleStyle = { width: size, height: size, borderRadius: size / 2 };

  return (
    <View aria-hidden style={[styles.avatar, circleStyle, { backgroundColor: colors.windowSoft }]}>
      <Svg width={size} height={size} viewBox={viewBox}>
        {paths.map((pathData, index) => (
          <Path key={index} d={pathData} fill={coatColors[nameHash % coatColors.length]} />
        ))}
      </Svg>
      {photoUri ? <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { overflow: 'hidden' },
});

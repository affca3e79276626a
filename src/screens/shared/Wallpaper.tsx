import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ImageDraft } from '@/actions/images';
import type { HorseFigure } from '@/components/art/Horses';
import { Landscape } from '@/components/art/Landscape';
import { PhotoScrim } from '@/components/art/PhotoScrim';
import { useImageUri } from '@/hooks/useImageUri';
import type { WallpaperId } from '@/models/mare';
import { getLandscapePalette, type LandscapePalette } from '@/theme/landscapes';
import { DARK_THEME, LIGHT_THEME, type Theme, ThemeContext, useTheme } from '@/theme/ThemeContext';

export interface WallpaperChoice {
  readonly wallpaperId: WallpaperId;
  readonly wallpaperPhoto?: ImageDraft;
}

/** Returns the scene's palette and the theme that is readable on it. A photo's scrim is dark. */
export function useWallpaperStyle(choice: WallpaperChoice): {
  palette: LandscapePalette;
  theme: Theme;
} {
  const isDark = useTheme().isDark || Boolean(choice.wallpaperPhoto);
  const palette = getLandscapePalette(choice.wallpaperId, isDark);
  return { palette, theme: palette.isDark ? DARK_THEME : LIGHT_THEME };
}

interface WallpaperProps {
  readonly choice: WallpaperChoice;
  readonly figure?: HorseFigure;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** The preset stays under a photo, so it also covers a missing file. */
export function Wallpaper({ choice, figure, style, children }: WallpaperProps): ReactNode {
  const { palette, theme } = useWallpaperStyle(choice);
  const photoUri = useImageUri(choice.wallpaperPhoto, 'full');
  return (
    <View style={style}>
      <Landscape palette={palette} figure={figure} />
      {photoUri ? (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} />
          <PhotoScrim color={palette.skyTop} />
        </View>
      ) : null}
      <ThemeContext value={theme}>{children}</ThemeContext>
    </View>
  );
}

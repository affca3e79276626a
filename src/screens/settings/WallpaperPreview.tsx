import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Mare, WallpaperId } from '@/models/mare';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { MareHeading } from '../shared/MareHeading';
import { Wallpaper, type WallpaperChoice } from '../shared/Wallpaper';

interface WallpaperPreviewProps {
  readonly mare: Mare;
  readonly choice: WallpaperChoice;
}

export function WallpaperPreview({ mare, choice }: WallpaperPreviewProps): ReactNode {
  return (
    <View aria-hidden>
      <Wallpaper choice={choice} figure="mareInFoal" style={styles.preview}>
        <MareHeading mare={mare} />
      </Wallpaper>
    </View>
  );
}

interface WallpaperOptionProps {
  readonly wallpaperId: WallpaperId;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function WallpaperOption({
  wallpaperId,
  isSelected,
  onPress,
}: WallpaperOptionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`wallpaper.presets.${wallpaperId}`);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.frame, isSelected && { borderColor: colors.primary }]}>
        <Wallpaper choice={{ wallpaperId }} style={styles.thumbnail} />
      </View>
      <AppText variant={isSelected ? 'smallLabel' : 'detail'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: {
    borderRadius: RADII.card,
    overflow: 'hidden',
    padding: SPACING.lg,
    paddingBottom: 112,
  },
  option: { width: '31%', gap: SPACING.xs },
  frame: { borderRadius: RADII.input + 4, borderWidth: 2, borderColor: 'transparent', padding: 2 },
  thumbnail: { height: 56, borderRadius: RADII.input, overflow: 'hidden' },
});

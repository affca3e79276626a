import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { joinDetails } from '@/i18n/text';
import type { StoredImage } from '@/models/photos';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { PhotoImage } from './PhotoImage';

interface PhotoTileProps {
  readonly image: StoredImage;
  readonly title: string;
  readonly details: readonly string[];
  readonly onPress?: () => void;
}

/** One of two columns in a row whose content is justified with `space-between`. */
export function PhotoTile({ image, title, details, onPress }: PhotoTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card
      action={onPress && { label: `${title}, ${joinDetails(...details)}`, onPress }}
      style={styles.tile}
    >
      <View style={[styles.picture, { backgroundColor: colors.track }]}>
        <PhotoImage image={image} size="thumbnail" />
      </View>
      <View style={styles.caption}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="detail" color="textMuted">
          {details.join('\n')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { width: '48.3%', padding: 0, gap: 0, overflow: 'hidden' },
  picture: { aspectRatio: 1.2 },
  caption: { padding: SPACING.md, paddingTop: SPACING.sm },
});

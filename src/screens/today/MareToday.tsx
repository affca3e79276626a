import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SceneLayout } from '@/components/SceneLayout';
import { StatusBarBackdrop } from '@/components/StatusBarBackdrop';
import { useToday } from '@/hooks/useNow';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { getGestationProgress } from '@/selectors/gestationProgress';
import { CONTENT_COLUMN, SPACING } from '@/theme/metrics';
import { ThemeContext } from '@/theme/ThemeContext';

import { EndedPregnancy } from './EndedPregnancy';
import { FoaledPregnancy } from './FoaledPregnancy';
import { OngoingPregnancy } from './OngoingPregnancy';
import { TodayActions } from './TodayActions';
import { TodayBanner } from './TodayBanner';
import { TodayHeader } from './TodayHeader';
import { NoBreedingState } from '../shared/NoBreedingState';
import { useWallpaperStyle } from '../shared/Wallpaper';

export function MareToday({ mare }: { readonly mare: Mare }): ReactNode {
  const progress = getGestationProgress(mare, useToday());
  const { outcome } = getCurrentPregnancy(mare);
  const { palette, theme } = useWallpaperStyle(mare);

  return (
    <>
      <SceneLayout scene={<TodayHeader mare={mare} />}>
        <TodayBanner mare={mare} />
        {progress && <OngoingPregnancy mare={mare} progress={progress} />}
        {!progress && outcome === 'ongoing' && (
          <>
            <NoBreedingState mare={mare} />
            <TodayActions mare={mare} isFoalingNear={false} />
          </>
        )}
        {outcome === 'foaled' && <FoaledPregnancy mare={mare} />}
        {outcome !== 'ongoing' && outcome !== 'foaled' && (
          <EndedPregnancy mare={mare} outcome={outcome} />
        )}
      </SceneLayout>
      {progress?.isFoalingNear && !mare.isArchived && (
        <View style={styles.fixedActions}>
          <TodayActions mare={mare} isFoalingNear />
        </View>
      )}
      <ThemeContext value={theme}>
        <StatusBarBackdrop color={palette.skyTop} />
      </ThemeContext>
    </>
  );
}

const styles = StyleSheet.create({
  // From day 300 the actions stay visible at any screen height and text size.
  fixedActions: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

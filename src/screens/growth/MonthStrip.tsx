import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/i18n/TranslationContext';
import { GROWTH_STAGES, type GrowthStage } from '@/models/growth';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

const ITEM_STRIDE = MIN_TOUCH_SIZE + SPACING.sm;

interface MonthStripProps {
  readonly selectedStage: GrowthStage;
  readonly currentStage: GrowthStage | undefined;
  readonly onSelect: (stage: GrowthStage) => void;
}

export function MonthStrip({ selectedStage, currentStage, onSelect }: MonthStripProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);

  function centerSelectedMonth({ nativeEvent }: LayoutChangeEvent): void {
    const centerX = SPACING.lg + (selectedStage.month - 1) * ITEM_STRIDE + MIN_TOUCH_SIZE / 2;
    scrollViewRef.current?.scrollTo({ x: centerX - nativeEvent.layout.width / 2, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={centerSelectedMonth}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {GROWTH_STAGES.map((stage) => {
        const isSelected = stage === selectedStage;
        return (
          <Touchable
            key={stage.month}
            role="radio"
            label={t('growth.month', { month: stage.month })}
            aria-checked={isSelected}
            onPress={() => onSelect(stage)}
            style={[
              styles.month,
              { borderColor: colors.outline },
              stage === currentStage && [styles.currentMonth, { borderColor: colors.primary }],
              isSelected && { backgroundColor: colors.primary, borderColor: colors.primary },
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'primaryText' : 'text'}
              maxFontSizeMultiplier={1.5}
            >
              {stage.month}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  month: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
  },
  currentMonth: { borderWidth: 3 },
});

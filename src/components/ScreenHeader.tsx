import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n/TranslationContext';
import { CONTENT_COLUMN, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

const EXIT_ICONS = { back: 'chevron-left', close: 'close', minimize: 'chevron-down' } as const;

/** The header does not scroll, so large text must leave room for the content. */
const MAX_FONT_SCALE = 1.25;

export interface ScreenHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** `none` is for a tab's root screen, which has a large title and no exit button. */
  readonly exit?: keyof typeof EXIT_ICONS | 'none';
  readonly headerAccessory?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  exit = 'back',
  headerAccessory,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTabRoot = exit === 'none';

  return (
    <Row isWrapping gap="sm" style={[styles.header, !isTabRoot && styles.headerWithExit]}>
      {!isTabRoot && (
        <IconButton
          icon={EXIT_ICONS[exit]}
          label={t(`common.${exit}`)}
          onPress={() => navigation.goBack()}
        />
      )}
      <Column minWidth={120}>
        <AppText
          role="heading"
          variant={isTabRoot ? 'title' : 'heading'}
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="detail"
            color="textMuted"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {headerAccessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  headerWithExit: { paddingLeft: SPACING.sm },
});

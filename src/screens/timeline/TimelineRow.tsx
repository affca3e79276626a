import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { BadgeProps } from '@/components/Badge';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/i18n/TranslationContext';
import { type Tone, TONE_COLORS } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

const DONE_COLORS = { background: 'primary', foreground: 'primaryText' } as const;

export interface TimelineRowProps {
  readonly title: string;
  readonly detail: string;
  readonly marker: 'done' | { readonly icon: IconName; readonly tone: Tone };
  readonly badge?: BadgeProps;
  readonly isPast: boolean;
  readonly isHighlighted?: boolean;
  readonly onPress: () => void;
}

export function TimelineRow({
  marker,
  isPast,
  isHighlighted = false,
  ...rowProps
}: TimelineRowProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = marker === 'done' ? DONE_COLORS : TONE_COLORS[marker.tone];
  const highlightStyle = { backgroundColor: colors.card, borderColor: colors.primary };

  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.line, { backgroundColor: isPast ? colors.primary : colors.track }]} />
        <View style={[styles.marker, { backgroundColor: colors[background] }]}>
          <Icon name={marker === 'done' ? 'check' : marker.icon} size={20} color={foreground} />
        </View>
      </View>
      <View style={[styles.content, isHighlighted && [styles.highlight, highlightStyle]]}>
        <ListRow {...rowProps} />
      </View>
    </View>
  );
}

export function TodayMarker({ gestationDay }: { readonly gestationDay: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row style={styles.todayRow}>
      <View style={[styles.todayLabel, { backgroundColor: colors.primary }]}>
        <AppText variant="caption" color="primaryText">
          {t('gestation.todayMarker', { day: gestationDay })}
        </AppText>
      </View>
      <View style={[styles.todayLine, { backgroundColor: colors.track }]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  rail: { alignItems: 'center', justifyContent: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  marker: {
    width: 36,
    height: 36,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1, marginRight: -SPACING.lg },
  highlight: { marginLeft: SPACING.sm, marginRight: 0, borderWidth: 1, borderRadius: 20 },
  todayRow: { paddingVertical: SPACING.sm },
  todayLabel: { borderRadius: RADII.input, paddingHorizontal: 10, paddingVertical: SPACING.xs },
  todayLine: { flex: 1, height: 1 },
});

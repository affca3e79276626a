import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { useTranslation } from '@/i18n/TranslationContext';
import { useTheme } from '@/theme/ThemeContext';

export const AGENDA_KINDS = ['windows', 'events', 'reminders'] as const;
type AgendaKind = (typeof AGENDA_KINDS)[number];

/** A band, a filled dot or a ring: the shape tells the kinds apart without colour. */
function Mark({ kind }: { readonly kind: AgendaKind }): ReactNode {
  const { colors } = useTheme();
  const markStyles = {
    windows: [styles.band, { backgroundColor: colors.windowSoft, borderColor: colors.window }],
    events: [styles.dot, { backgroundColor: colors.primary, borderColor: colors.primary }],
    reminders: [styles.dot, { borderColor: colors.text }],
  };
  return <View style={markStyles[kind]} />;
}

export function DayMarks({ kinds }: { readonly kinds: readonly AgendaKind[] }): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.dayMarks]}>
      <View style={styles.bandArea}>{kinds.includes('windows') && <Mark kind="windows" />}</View>
      <View style={styles.dots}>
        {kinds.includes('events') && <Mark kind="events" />}
        {kinds.includes('reminders') && <Mark kind="reminders" />}
      </View>
    </View>
  );
}

export function CalendarLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row aria-hidden isWrapping justify="center">
      {AGENDA_KINDS.map((kind) => (
        <Row key={kind} gap="xs">
          <Mark kind={kind} />
          <AppText variant="detail" color="textMuted">
            {t(`calendar.legend.${kind}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dayMarks: { paddingTop: 8 },
  bandArea: { height: 30 },
  band: { flexGrow: 1, minWidth: 16, minHeight: 12, borderBottomWidth: 2 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 3, marginTop: 3 },
  dot: { width: 7, height: 7, borderRadius: 4, borderWidth: 1.5 },
});

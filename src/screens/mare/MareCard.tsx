import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Card } from '@/components/Card';
import { GestationBar } from '@/components/GestationBar';
import { Column, Row } from '@/components/Layout';
import { useIsPremium, useMareAccess } from '@/hooks/useAppState';
import { useToday } from '@/hooks/useNow';
import { capitalizeFirstLetter } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { WINDOW_START_DAY } from '@/models/gestation';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { type GestationProgress, getGestationProgress } from '@/selectors/gestationProgress';
import { formatMareSummary } from '@/selectors/pregnancySummary';
import { listTimelineEvents } from '@/selectors/timeline';
import { useTheme } from '@/theme/ThemeContext';

import { MareAvatar } from '../shared/MareAvatar';

/** Returns the most pressing fact about `mare`, if there is one. */
function useMareBadge(mare: Mare, progress: GestationProgress | undefined): BadgeProps | undefined {
  const { t, formatDayOffset } = useTranslation();
  const today = useToday();
  const isPremium = useIsPremium();
  const access = useMareAccess(mare);

  if (access === 'overLimit') return { tone: 'neutral', label: t('mare.access.overLimit.title') };
  if (!progress || access === 'archived') return undefined;
  if (progress.phase === 'afterWindow') return { tone: 'danger', label: t('mare.list.askVet') };
  if (progress.phase === 'inWindow') return { tone: 'window', label: t('mare.list.windowOpen') };

  const events = listTimelineEvents(getCurrentPregnancy(mare), today);
  const overdueEvent = isPremium && events.find((event) => event.status === 'overdue');
  if (overdueEvent) {
    const labelKey = overdueEvent.type === 'ehv' ? 'ehvOverdue' : 'visitOverdue';
    return { tone: 'danger', label: t(`mare.list.${labelKey}`) };
  }
  if (!progress.isFoalingNear) return undefined;
  const when = formatDayOffset(WINDOW_START_DAY - progress.gestationDay);
  return { label: capitalizeFirstLetter(t('gestation.opens', { when })) };
}

interface MareCardProps {
  readonly mare: Mare;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function MareCard({ mare, isSelected, onPress }: MareCardProps): ReactNode {
  const translator = useTranslation();
  const { t, formatDateRange } = translator;
  const { colors } = useTheme();
  const today = useToday();
  const progress = getGestationProgress(mare, today);
  const badge = useMareBadge(mare, progress);
  const summary = formatMareSummary(translator, mare, today);
  const labelParts = [mare.name, summary, badge?.label, isSelected && t('mare.list.selected')];

  return (
    <Card
      action={{ label: labelParts.filter(Boolean).join(', '), onPress }}
      style={isSelected && { borderColor: colors.primary }}
    >
      <Row>
        <MareAvatar mare={mare} />
        <Row isFlexible isWrapping gap="xs" justify="space-between">
          <Column style={styles.name}>
            <AppText variant="heading">{mare.name}</AppText>
            <AppText variant="detail" color="textMuted">
              {summary}
            </AppText>
          </Column>
          {badge && <Badge {...badge} />}
        </Row>
      </Row>
      {progress && (
        <>
          <GestationBar gestationDay={progress.gestationDay} />
          <AppText variant="detail" color="textMuted">
            {t('mare.list.window', {
              range: formatDateRange(
                progress.foalingWindow.startDate,
                progress.foalingWindow.endDate,
              ),
            })}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '100%' },
});

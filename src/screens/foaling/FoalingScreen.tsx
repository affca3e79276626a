import { type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { ScreenFooter } from '@/components/ScreenFooter';
import { SCREEN_CONTENT_STYLE, ScreenFrame } from '@/components/ScreenFrame';
import { useServices } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import type { FoalingSession } from '@/models/foaling';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { getGestationProgress } from '@/selectors/gestationProgress';
import { DARK_THEME, ThemeContext } from '@/theme/ThemeContext';

import { FirstSignsView } from './FirstSignsView';
import { NewbornView } from './NewbornView';
import { StageTwoView } from './StageTwoView';
import { CallVetButton } from '../shared/CallVetButton';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { TimerStrip } from '../shared/TimerStrip';
import { type MareScreenProps, withMare } from '../shared/withMare';

function renderPhase(mare: Mare, session: FoalingSession | undefined): ReactNode {
  if (session?.bornAt !== undefined) return <NewbornView mare={mare} bornAt={session.bornAt} />;
  if (session?.stageTwoAt === undefined) return <FirstSignsView mareId={mare.id} />;
  return <StageTwoView mareId={mare.id} session={session} startedAt={session.stageTwoAt} />;
}

/** Foaling mode and Newborn 1-2-3. The stored session alone decides which of them shows. */
function Foaling({ mare }: MareScreenProps<'Foaling'>): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const progress = getGestationProgress(mare, useToday());
  const { outcome, foalingSession: session } = getCurrentPregnancy(mare);

  useEffect(() => device.acquireWakeLock(), [device]);

  if (outcome === 'lost' || outcome === 'notInFoal') return <MissingRecordScreen />;

  // A new key scrolls back to the top, where an emergency appears.
  const layoutKey = [outcome, session?.id, session?.hasRedBag].join();
  const dayBadge = progress && (
    <Badge tone="window" label={t('foaling.day', { day: progress.gestationDay })} />
  );

  return (
    <ThemeContext value={DARK_THEME}>
      <ScreenFrame
        exit="minimize"
        title={t(`foaling.titles.${outcome}`)}
        subtitle={mare.name}
        headerAccessory={dayBadge}
      >
        <TimerStrip excludedMareId={mare.id} />
        <DoubleTapGuard>
          <ScrollView key={layoutKey} contentContainerStyle={SCREEN_CONTENT_STYLE}>
            {renderPhase(mare, session)}
          </ScrollView>
        </DoubleTapGuard>
        <ScreenFooter>
          <CallVetButton mare={mare} size="large" />
          <AppText variant="detail" color="textMuted" isCentered maxFontSizeMultiplier={1.2}>
            {t('foaling.disclaimer')}
          </AppText>
        </ScreenFooter>
      </ScreenFrame>
    </ThemeContext>
  );
}

export const FoalingScreen = withMare(Foaling);

import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { requestReviewOnce } from '@/actions/foals';
import { useAppContext } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useNow';
import { useUrgentTimers } from '@/hooks/useUrgentTimers';
import { useTranslation } from '@/i18n/TranslationContext';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { getGestationLength } from '@/models/pregnancy';
import { formatFoalAge } from '@/selectors/offspring';

import { NextSteps } from './NextSteps';
import { OutcomeHeading } from './OutcomeHeading';
import { PregnancyFoals } from '../shared/PregnancyFoals';

/** Asks only while Today is in front and no timer runs, so the dialog cannot cover a vet prompt. */
function useReviewRequest(hasBirthRecord: boolean): void {
  const context = useAppContext();
  const isFocused = useIsFocused();
  const hasRunningTimer = useUrgentTimers().length > 0;
  const shouldRequest = hasBirthRecord && isFocused && !hasRunningTimer;

  useEffect(() => {
    if (shouldRequest) void requestReviewOnce(context);
  }, [context, shouldRequest]);
}

export function FoaledPregnancy({ mare }: { readonly mare: Mare }): ReactNode {
  const { t, formatDateTime } = useTranslation();
  const today = useToday();
  const pregnancy = getCurrentPregnancy(mare);
  const bornAt = pregnancy.foalingSession?.bornAt;
  const gestationLength = getGestationLength(pregnancy);
  useReviewRequest(pregnancy.foals.length > 0);

  const detailLines = [
    bornAt && t('foals.bornOn', { time: formatDateTime(bornAt) }),
    gestationLength && t('foals.carried', { count: gestationLength }),
  ];

  return (
    <>
      <OutcomeHeading
        title={bornAt ? formatFoalAge(t, bornAt, today) : t('pregnancy.outcomes.foaled')}
        detail={detailLines.filter(Boolean).join('\n')}
      />
      <PregnancyFoals mare={mare} pregnancy={pregnancy} />
      <NextSteps mare={mare} />
    </>
  );
}

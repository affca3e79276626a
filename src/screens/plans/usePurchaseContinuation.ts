import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { unarchiveMare } from '@/actions/mares';
import { useToast } from '@/components/Toast';
import { useAppState } from '@/hooks/useAppState';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';
import { getMareLimit, hasFreeSlot } from '@/models/entitlement';
import type { StackRoutes } from '@/navigation/routes';

/**
 * Leaves the Paywall for what the user was doing, once the plan allows it. It observes the
 * entitlement, so a purchase, a late purchase, a restore and a code all continue the same way.
 */
export function usePurchaseContinuation({ reason, mareId }: StackRoutes['Paywall']): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const runAction = useRunAction();
  const mareLimit = useAppState((state) => getMareLimit(state.entitlement));
  const [initialMareLimit] = useState(mareLimit);
  const needsSlot = reason === 'addMare' || reason === 'unarchive';
  const isSlotMissing = useAppState((state) => needsSlot && !hasFreeSlot(state));
  const shouldContinue = useIsFocused() && mareLimit > initialMareLimit && !isSlotMissing;

  const continueTask = useEffectEvent(() => {
    showToast({ message: t('plans.outcomes.purchased') });
    if (reason === 'addMare') return navigation.dispatch(StackActions.replace('AddMare'));
    if (mareId) void runAction((context) => unarchiveMare(context, mareId));
    navigation.goBack();
  });

  useEffect(() => {
    if (shouldContinue) continueTask();
  }, [shouldContinue]);
}

import { useNavigation } from '@react-navigation/native';

import {
  completeNewbornStep,
  recordBirth,
  recordFalseAlarm,
  recordStageTwo,
  type SacObservation,
  undoBirth,
  undoNewbornStep,
} from '@/actions/foaling';
import { useServices } from '@/hooks/useAppContext';
import { useConfirm } from '@/hooks/useConfirm';
import { type BoundAction, useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';
import type { NewbornStep } from '@/models/foalingTimers';
import type { HapticPattern } from '@/services/device';

interface FoalingActions {
  readonly markStageTwo: (observation?: SacObservation) => void;
  readonly markLiveBirth: () => void;
  readonly completeStep: (step: NewbornStep) => void;
  readonly undoStep: (step: NewbornStep) => void;
  readonly confirmStillbirth: () => Promise<void>;
  readonly confirmFalseAlarm: () => Promise<void>;
  readonly confirmUndoBirth: () => Promise<void>;
  readonly openTimesForm: () => void;
}

export function useFoalingActions(mareId: string): FoalingActions {
  const { t } = useTranslation();
  const { device } = useServices();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const runAction = useRunAction();

  function runWithHaptic(pattern: HapticPattern, action: BoundAction): void {
    device.playHaptic(pattern);
    void runAction(action);
  }

  async function runIfConfirmed(
    key: 'stillbirth' | 'falseAlarm' | 'undoBirth',
    action: BoundAction,
  ): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`foaling.${key}.title`),
      message: t(`foaling.${key}.message`),
      confirmLabel: t(`foaling.${key}.confirm`),
    });
    if (isConfirmed) await runAction(action);
  }

  return {
    markStageTwo: (observation) =>
      runWithHaptic('tap', (context) => recordStageTwo(context, mareId, observation)),
    markLiveBirth: () =>
      runWithHaptic('success', (context) => recordBirth(context, mareId, 'foaled')),
    completeStep: (step) =>
      runWithHaptic('success', (context) => completeNewbornStep(context, mareId, step)),
    undoStep: (step) => runWithHaptic('tap', (context) => undoNewbornStep(context, mareId, step)),
    confirmStillbirth: () =>
      runIfConfirmed('stillbirth', (context) => recordBirth(context, mareId, 'stillborn')),
    confirmFalseAlarm: () =>
      runIfConfirmed('falseAlarm', (context) => recordFalseAlarm(context, mareId)),
    confirmUndoBirth: () => runIfConfirmed('undoBirth', (context) => undoBirth(context, mareId)),
    openTimesForm: () => navigation.navigate('FoalingTimes', { mareId }),
  };
}

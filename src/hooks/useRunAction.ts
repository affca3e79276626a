import { getErrorMessage } from '@/actions/errors';
import { useToast } from '@/components/Toast';
import { useTranslation } from '@/i18n/TranslationContext';
import type { TranslationKey } from '@/i18n/translator';
import type { AppContext } from '@/storage/appContext';

import { useAppContext } from './useAppContext';

export type BoundAction = (context: AppContext) => Promise<unknown>;

export interface ActionFeedback {
  readonly successMessage?: string;
  /** Offered beside `successMessage`. */
  readonly undoAction?: BoundAction;
  /** The message for an error that has none of its own. The default reports a failed save. */
  readonly failureKey?: TranslationKey;
  /** Receives the error message instead of a toast. */
  readonly onError?: (message: string) => void;
}

/** Resolves with whether the action succeeded, and never rejects. */
type RunAction = (action: BoundAction, feedback?: ActionFeedback) => Promise<boolean>;

/** Returns a function that runs an action and reports its result in a toast. */
export function useRunAction(): RunAction {
  const context = useAppContext();
  const showToast = useToast();
  const { t } = useTranslation();

  function showError(message: string): void {
    showToast({ message, isError: true });
  }

  return async function runAction(action, feedback = {}) {
    const { successMessage, undoAction, failureKey, onError = showError } = feedback;
    try {
      await action(context);
    } catch (error) {
      onError(getErrorMessage(t, error, failureKey));
      return false;
    }
    if (successMessage) {
      showToast({
        message: successMessage,
        action: undoAction && { label: t('common.undo'), onPress: () => runAction(undoAction) },
      });
    }
    return true;
  };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useTranslation } from '@/i18n/TranslationContext';

import { type Confirmation, useConfirm } from './useConfirm';
import { type ActionFeedback, type BoundAction, useRunAction } from './useRunAction';

export interface FormSubmission extends ActionFeedback {
  readonly action: BoundAction;
  /** Asked before `action` runs. */
  readonly confirmation?: Confirmation;
  /** Navigates away after success. The default returns to the previous screen. */
  readonly onSuccess?: () => void;
}

interface FormSubmissionState {
  readonly isBusy: boolean;
  readonly errorMessage: string | undefined;
  readonly submitForm: (submission: FormSubmission) => Promise<void>;
}

/** Runs one submission at a time, keeps the screen open on failure and guards unsaved input. */
export function useFormSubmission(hasUnsavedInput: boolean): FormSubmissionState {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const runAction = useRunAction();
  const phaseRef = useRef<'editing' | 'submitting' | 'submitted'>('editing');
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (phaseRef.current === 'submitted') {
      navigation.dispatch(data.action);
      return;
    }
    void requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  async function attemptSubmission(submission: FormSubmission): Promise<boolean> {
    const { action, confirmation } = submission;
    if (confirmation && !(await requestConfirmation(confirmation))) return false;
    setIsBusy(true);
    setErrorMessage(undefined);
    // The keyboard can cover a toast, so the error stays beside the Save button.
    const isSuccess = await runAction(action, { ...submission, onError: setErrorMessage });
    setIsBusy(false);
    return isSuccess;
  }

  async function submitForm(submission: FormSubmission): Promise<void> {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'submitting';
    const isSuccess = await attemptSubmission(submission);
    phaseRef.current = isSuccess ? 'submitted' : 'editing';
    if (!isSuccess) return;

    if (submission.onSuccess) submission.onSuccess();
    else navigation.goBack();
  }

  return { isBusy, errorMessage, submitForm };
}

import type { Translate, TranslationKey, TranslationParams } from '@/i18n/translator';
import { UnreadableDataError, ValueTooLargeError } from '@/storage/storedValues';

/** A refusal that has its own user-facing message. */
export class ActionError extends Error {
  readonly messageKey: TranslationKey;
  readonly messageParams: TranslationParams | undefined;

  constructor(message: string, messageKey: TranslationKey, messageParams?: TranslationParams) {
    super(message);
    this.messageKey = messageKey;
    this.messageParams = messageParams;
  }
}

/** Returns the user-facing message for an error that an action threw. */
export function getErrorMessage(
  t: Translate,
  error: unknown,
  fallbackKey: TranslationKey = 'common.errors.saveFailed',
): string {
  if (error instanceof ActionError) return t(error.messageKey, error.messageParams);
  if (error instanceof UnreadableDataError) return t('common.errors.unreadable');
  if (error instanceof ValueTooLargeError) return t('common.errors.recordTooLarge');
  return t(fallbackKey);
}

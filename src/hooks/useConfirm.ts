import { useTranslation } from '@/i18n/TranslationContext';

import { useServices } from './useAppContext';

export interface Confirmation {
  readonly title: string;
  readonly message?: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
}

/** Returns a function that asks a yes-or-no question in the system dialog. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { dialogs } = useServices();
  const { t } = useTranslation();

  return async ({ title, message, confirmLabel, cancelLabel, isDestructive }) => {
    const buttonIndex = await dialogs.showDialog({
      title,
      message,
      cancelLabel: cancelLabel ?? t('common.cancel'),
      buttons: [{ label: confirmLabel, isDestructive }],
    });
    return buttonIndex !== undefined;
  };
}

import type { Confirmation } from '@/hooks/useConfirm';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { needsYearConfirmation } from '@/models/breedings';
import type { IsoDate } from '@/models/dates';

/** Returns a function that gives the question to ask about a breeding date over 370 days old. */
export function useYearConfirmation(): (breedingDate: IsoDate) => Confirmation | undefined {
  const { t, formatDate } = useTranslation();
  const today = useToday();
  return (breedingDate) =>
    needsYearConfirmation(breedingDate, today)
      ? {
          title: t('breedings.confirmYear.title'),
          message: t('breedings.confirmYear.message', { date: formatDate(breedingDate) }),
          confirmLabel: t('breedings.confirmYear.confirm'),
          cancelLabel: t('breedings.confirmYear.cancel'),
        }
      : undefined;
}

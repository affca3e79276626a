import type { BadgeProps } from '@/components/Badge';
import { useIsPremium } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';

/** Returns the badge that marks a premium row on the free plan. */
export function usePremiumBadge(): BadgeProps | undefined {
  const { t } = useTranslation();
  return useIsPremium() ? undefined : { label: t('premium.badge'), tone: 'neutral' };
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { useTranslation } from '@/i18n/TranslationContext';
import type { PremiumFeature } from '@/models/entitlement';

export const FEATURE_ICONS: Record<PremiumFeature, IconName> = {
  timeline: 'timeline-clock-outline',
  calendar: 'calendar-month-outline',
  logHistory: 'chart-line',
  growth: 'rotate-3d-variant',
  dailyNote: 'note-text-outline',
  watchTeam: 'account-group-outline',
  foalNames: 'creation',
  certificate: 'certificate-outline',
  photos: 'image-multiple-outline',
  album: 'book-open-page-variant-outline',
  pregnancyRecord: 'file-document-outline',
  wallpaper: 'image-filter-hdr',
};

/** What a premium feature shows on the free plan. A purchase returns to the unlocked screen. */
export function LockedState({ feature }: { readonly feature: PremiumFeature }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      figure="mareAndFoal"
      icon={FEATURE_ICONS[feature]}
      badge={<Badge tone="neutral" label={t('premium.badge')} />}
      title={t(`premium.features.${feature}.title`)}
      message={t(`premium.features.${feature}.message`)}
      action={{
        label: t('premium.seePlans'),
        onPress: () => navigation.navigate('Paywall', { reason: feature }),
      }}
    />
  );
}

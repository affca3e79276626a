import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useAppState, useIsEditable } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Mare } from '@/models/mare';
import type { GestationProgress } from '@/selectors/gestationProgress';

import { NotificationBanner } from '../shared/NotificationBanner';
import { ReadOnlyNotice } from '../shared/ReadOnlyNotice';

export function UnreadableDataBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="danger"
      icon="database-alert-outline"
      title={t('recovery.partial.title')}
      message={t('recovery.bannerMessage')}
      onPress={() => navigation.navigate('Recovery')}
    />
  );
}

interface TodayBannerProps {
  readonly mare: Mare;
  readonly progress: GestationProgress | undefined;
}

/** Shows only the most important of the banners that apply. */
export function TodayBanner({ mare, progress }: TodayBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnreadableData = useAppState((state) => state.unreadableKeys.length > 0);
  const isEditable = useIsEditable(mare);

  if (hasUnreadableData) return <UnreadableDataBanner />;
  if (!isEditable) return <ReadOnlyNotice mare={mare} />;
  if (progress?.isFoalingNear && !mare.vetPhone) {
    return (
      <Banner
        tone="window"
        icon="phone-plus-outline"
        title={t('vet.request.title')}
        message={t('vet.request.message')}
        onPress={() => navigation.navigate('Vet', { mareId: mare.id })}
      />
    );
  }
  return <NotificationBanner />;
}

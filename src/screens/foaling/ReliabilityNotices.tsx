import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/TranslationContext';

import { NotificationBanner } from '../shared/NotificationBanner';
import { UnsavedNotice } from '../shared/UnsavedNotice';

/** Says when a timer could not notify or would not survive a restart. */
export function ReliabilityNotices(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NotificationBanner message={t('foaling.notificationsOff')} />
      <UnsavedNotice />
    </>
  );
}

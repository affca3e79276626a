import type { ReactNode } from 'react';

import { useAppState, useIsEditable } from '@/hooks/useAppState';
import type { Mare } from '@/models/mare';

import { NotificationBanner } from '../shared/NotificationBanner';
import { ReadOnlyNotice } from '../shared/ReadOnlyNotice';
import { UnreadableDataBanner } from '../shared/UnreadableDataBanner';
import { UnsavedNotice } from '../shared/UnsavedNotice';

/** Shows only the most important of the banners that apply. */
export function TodayBanner({ mare }: { readonly mare: Mare }): ReactNode {
  const hasUnsavedData = useAppState((state) => state.unsavedMareIds.length > 0);
  const hasUnreadableData = useAppState((state) => state.unreadableKeys.length > 0);
  const isEditable = useIsEditable(mare);

  if (hasUnsavedData) return <UnsavedNotice />;
  if (hasUnreadableData) return <UnreadableDataBanner />;
  return isEditable ? <NotificationBanner /> : <ReadOnlyNotice mare={mare} />;
}

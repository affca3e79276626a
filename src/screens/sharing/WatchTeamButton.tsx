import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Mare } from '@/models/mare';

import { usePremiumBadge } from './usePremiumBadge';
import { useWatchTeamAction } from './useWatchTeamAction';
import { FEATURE_ICONS } from '../shared/LockedState';

interface WatchTeamButtonProps {
  readonly mare: Mare;
  readonly variant: 'row' | 'icon';
}

export function WatchTeamButton({ mare, variant }: WatchTeamButtonProps): ReactNode {
  const { t } = useTranslation();
  const badge = usePremiumBadge();
  const sendStatus = useWatchTeamAction(mare.id);
  const label = t('sharing.watchTeam.send');

  if (variant === 'icon') {
    return (
      <IconButton
        icon="share-variant-outline"
        background="primarySoft"
        label={label}
        onPress={sendStatus}
      />
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon={FEATURE_ICONS.watchTeam}
        title={label}
        detail={t('sharing.watchTeam.detail')}
        badge={badge}
        onPress={sendStatus}
      />
    </RowGroup>
  );
}

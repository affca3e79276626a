import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LoadingState } from '@/components/LoadingState';
import { Notice } from '@/components/Notice';
import { buildWatchTeamStatus } from '@/documents/watchTeamStatus';
import { useLog } from '@/hooks/useLog';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { RADII, SPACING } from '@/theme/metrics';

import { useWatchTeamAction } from './useWatchTeamAction';

/** The status as the watch team will receive it. */
export function WatchTeamPreview({ mare }: { readonly mare: Mare }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const now = useNow();
  const sendStatus = useWatchTeamAction(mare.id);
  const { entries, isUnreadable } = useLog(getCurrentPregnancy(mare).id);
  if (isUnreadable) return <Notice tone="danger" message={t('sharing.errors.unreadableLog')} />;
  if (!entries) return <LoadingState message={t('common.loading')} />;

  return (
    <Card style={styles.card}>
      <Card tone="primary" style={styles.message}>
        <AppText selectable>{buildWatchTeamStatus(translator, mare, entries, now)}</AppText>
      </Card>
      <Button
        size="small"
        icon="share-variant-outline"
        label={t('sharing.watchTeam.sendShort')}
        onPress={sendStatus}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.md },
  message: { padding: SPACING.md, borderRadius: RADII.input, borderBottomRightRadius: 2 },
});

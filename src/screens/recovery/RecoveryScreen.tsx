import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { deleteUnreadableData, exportRawData, retryLoading } from '@/actions/recovery';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useAppState } from '@/hooks/useAppState';
import { useConfirm } from '@/hooks/useConfirm';
import { type BoundAction, useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';

import { ImportBackupButton } from '../backup/ImportBackupButton';

export function RecoveryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const requestConfirmation = useConfirm();
  const loadStatus = useAppState((state) => state.loadStatus);
  const cause =
    loadStatus === 'unreadable' || loadStatus === 'newerSchema' ? loadStatus : 'partial';

  async function runAndOpenToday(action: BoundAction): Promise<void> {
    if (await runAction(action)) navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('recovery.delete.confirmTitle'),
      message: t('recovery.delete.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await runAndOpenToday(deleteUnreadableData);
  }

  const retryButton = (
    <Button label={t('common.retry')} onPress={() => runAndOpenToday(retryLoading)} />
  );

  return (
    <Screen
      exit={cause === 'partial' ? 'back' : 'none'}
      title={t('recovery.title')}
      footer={retryButton}
    >
      <EmptyState
        figure="mare"
        icon="database-alert-outline"
        title={t(`recovery.${cause}.title`)}
        message={t(`recovery.${cause}.message`)}
      />
      <RowGroup>
        <ListRow
          icon="file-export-outline"
          title={t('recovery.export.title')}
          detail={t('recovery.export.detail')}
          onPress={() => runAction(exportRawData, { failureKey: 'recovery.export.failed' })}
        />
        {cause === 'partial' && (
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('recovery.delete.title')}
            onPress={confirmDeletion}
          />
        )}
      </RowGroup>
      <Row>
        <ImportBackupButton />
      </Row>
    </Screen>
  );
}

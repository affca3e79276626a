import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useServices } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useUrgentTimers } from '@/hooks/useUrgentTimers';
import { useTranslation } from '@/i18n/TranslationContext';

import { BackupStatus } from './BackupStatus';
import { JobProgressScreen } from './JobProgressScreen';
import { useBackupJob } from './useBackupJob';
import { useBackupPicker } from './useBackupPicker';
import { type ExportDestination, useExportAction } from './useExportAction';

const STEPS = [
  { key: 'create', icon: 'folder-zip-outline' },
  { key: 'send', icon: 'cloud-upload-outline' },
  { key: 'restore', icon: 'cellphone-check' },
] as const;

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { backupFiles } = useServices();
  const hasMares = useAppState((state) => state.mares.length > 0);
  const isTimerRunning = useUrgentTimers().length > 0;
  const { progress, errorMessage, runJob, cancelJob } = useBackupJob();
  const buildExportAction = useExportAction();
  const pickerButtonProps = useBackupPicker();
  const title = t('mare.rows.backup');

  function exportBackup(destination: ExportDestination): Promise<void> {
    return runJob({
      action: buildExportAction(destination),
      firstStage: 'readingRecords',
      failureKey: 'backup.export.failed',
    });
  }

  if (progress) return <JobProgressScreen title={title} progress={progress} onCancel={cancelJob} />;

  const footer = (
    <>
      {hasMares && (
        <Button
          icon="export-variant"
          label={t('backup.export.button')}
          isDisabled={isTimerRunning}
          onPress={() => exportBackup('shareSheet')}
          testID="backup-export-button"
        />
      )}
      <Button
        variant={hasMares ? 'soft' : 'primary'}
        icon="backup-restore"
        label={t('welcome.restoreBackup')}
        isDisabled={isTimerRunning}
        testID="backup-import-button"
        {...pickerButtonProps}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {isTimerRunning && (
        <Notice tone="window" icon="timer-outline" message={t('backup.timerRunning')} />
      )}
      {errorMessage ? (
        <Notice tone="danger" title={t('backup.export.failedTitle')} message={errorMessage} />
      ) : null}
      <BackupStatus />
      {backupFiles.saveToDirectory && hasMares && !isTimerRunning && (
        <RowGroup>
          <ListRow
            icon="folder-download-outline"
            title={t('backup.export.saveTitle')}
            detail={t('backup.export.saveDetail')}
            onPress={() => exportBackup('directory')}
          />
        </RowGroup>
      )}
      {!backupFiles.hasPhotosInCloudBackup && (
        <Notice icon="cloud-outline" message={t('backup.androidNote')} />
      )}
      <RowGroup title={t('backup.steps.title')}>
        {STEPS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="neutral"
            title={t(`backup.steps.${key}.title`)}
            detail={t(`backup.steps.${key}.detail`)}
          />
        ))}
      </RowGroup>
      <Footnote icon="lock-open-variant-outline" text={t('backup.privacyNote')} />
      <Footnote icon="star-outline" text={t('backup.planNote')} />
    </Screen>
  );
}

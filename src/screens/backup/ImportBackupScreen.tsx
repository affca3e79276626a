import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/TranslationContext';
import type { StackRoutes } from '@/navigation/routes';
import type { PickedFile } from '@/services/backupFiles';

import { ImportSummary, isReplacingRecords } from './ImportSummary';
import { JobProgressScreen } from './JobProgressScreen';
import { useBackupImport } from './useBackupImport';
import { useBackupPicker } from './useBackupPicker';

function FileImport({ file }: { readonly file: PickedFile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preview, progress, errorMessage, confirmImport } = useBackupImport(file);
  const pickerButtonProps = useBackupPicker();
  const headerProps = { title: t('welcome.restoreBackup'), subtitle: file.name };

  if (!preview && errorMessage) {
    const pickerButton = <Button label={t('backup.import.chooseAnother')} {...pickerButtonProps} />;
    return (
      <Screen {...headerProps} footer={pickerButton}>
        <EmptyState
          figure="mare"
          icon="file-alert-outline"
          title={t('backup.import.rejectedTitle')}
          message={errorMessage}
        />
        <Notice tone="primary" icon="shield-check-outline" message={t('backup.import.unchanged')} />
      </Screen>
    );
  }

  if (!preview || progress) {
    return (
      <JobProgressScreen
        {...headerProps}
        progress={progress ?? { stage: 'openingFile', percent: 0 }}
        onCancel={() => navigation.goBack()}
      />
    );
  }

  const isReplacing = isReplacingRecords(preview);
  const confirmButton = (
    <Button
      variant={isReplacing ? 'danger' : 'primary'}
      label={t(isReplacing ? 'backup.import.confirmReplace' : 'backup.import.confirm')}
      onPress={() => confirmImport(preview)}
      testID="backup-confirm-button"
    />
  );
  return (
    <Screen {...headerProps} footer={confirmButton}>
      {errorMessage ? (
        <Notice tone="danger" title={t('backup.import.failedTitle')} message={errorMessage} />
      ) : null}
      <ImportSummary preview={preview} />
    </Screen>
  );
}

export function ImportBackupScreen({
  route,
}: StaticScreenProps<StackRoutes['ImportBackup']>): ReactNode {
  const { file } = route.params;
  // Choosing another file changes the params, and the key then discards the previous state.
  return <FileImport key={file.uri} file={file} />;
}

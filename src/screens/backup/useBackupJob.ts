import { useEffect, useRef, useState } from 'react';

import type { BackupAction } from '@/actions/backup';
import { useServices } from '@/hooks/useAppContext';
import { useRunAction } from '@/hooks/useRunAction';
import type { TranslationKey } from '@/i18n/translator';
import type { BackupProgress } from '@/models/backup';

interface JobRequest {
  readonly action: BackupAction;
  readonly firstStage: BackupProgress['stage'];
  /** The message for an error that has none of its own. */
  readonly failureKey: TranslationKey;
}

interface BackupJobState {
  /** Present while a job runs. */
  readonly progress: BackupProgress | undefined;
  readonly errorMessage: string | undefined;
  /** Does nothing while another job runs, and never rejects. */
  readonly runJob: (request: JobRequest) => Promise<void>;
  readonly cancelJob: () => void;
}

/** Runs one backup job at a time with the screen kept on. Leaving the screen cancels the job. */
export function useBackupJob(): BackupJobState {
  const { device } = useServices();
  const runAction = useRunAction();
  const [progress, setProgress] = useState<BackupProgress>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runJob({ action, firstStage, failureKey }: JobRequest): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const releaseWakeLock = device.acquireWakeLock();
    setErrorMessage(undefined);
    setProgress({ stage: firstStage, percent: 0 });

    await runAction(() => action({ signal, onProgress: setProgress }), {
      failureKey,
      onError: (message) => setErrorMessage(signal.aborted ? undefined : message),
    });

    releaseWakeLock();
    controllerRef.current = undefined;
    setProgress(undefined);
  }

  return { progress, errorMessage, runJob, cancelJob: () => controllerRef.current?.abort() };
}

import type { BackupProgress } from '@/models/backup';

import type { AppContext } from '../appContext';

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

export interface JobOptions {
  readonly onProgress?: (progress: BackupProgress) => void;
  readonly signal?: AbortSignal;
}

/** The context of one long-running export or import. */
export interface BackupJob extends AppContext {
  /** Lets touches and rendering run once the time slice is used up. Rejects after an abort. */
  readonly yieldIfDue: () => Promise<void>;
  /** Runs `processItem` for one item at a time, reporting progress and yielding in between. */
  readonly runStage: <Item, Result>(
    stage: BackupProgress['stage'],
    items: readonly Item[],
    processItem: (item: Item, index: number) => Result | Promise<Result>,
  ) => Promise<Result[]>;
}

export function createBackupJob(context: AppContext, options: JobOptions = {}): BackupJob {
  const { clock } = context.services;
  let sliceStartedAt = clock.getNow();

  async function yieldIfDue(): Promise<void> {
    // The absolute value covers a clock that is set back during the job.
    if (Math.abs(clock.getNow() - sliceStartedAt) >= TIME_SLICE_MS) {
      // React Native runs setImmediate as a microtask, so only a timer lets other events run.
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartedAt = clock.getNow();
    }
    if (options.signal?.aborted) throw new Error('Backup job stopped: signal.aborted is true');
  }

  const runStage: BackupJob['runStage'] = async (stage, items, processItem) => {
    const results = [];
    let reportedPercent: number | undefined;
    for (const [index, item] of items.entries()) {
      const percent = Math.floor((100 * index) / items.length);
      if (percent !== reportedPercent) options.onProgress?.({ stage, percent });
      reportedPercent = percent;
      results.push(await processItem(item, index));
      await yieldIfDue();
    }
    return results;
  };

  return { ...context, yieldIfDue, runStage };
}

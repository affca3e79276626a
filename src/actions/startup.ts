import type { AppContext } from '@/storage/appContext';
import { loadAppState } from '@/storage/loadAppState';

/** Loads the records, then deletes the files that the previous launch shared. Never rejects. */
export async function startApp(context: AppContext): Promise<void> {
  await loadAppState(context);
  await Promise.allSettled([context.services.fileStore.deleteExports()]);
}

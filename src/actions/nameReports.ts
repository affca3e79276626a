import type { AppContext } from '@/storage/appContext';

export async function sendPendingNameReports(context: AppContext): Promise<void> {
  void context;
}

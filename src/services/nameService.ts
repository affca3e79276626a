import type { NameReport, NameRequest } from '@/models/foalNames';

export const NAME_SERVICE_TIMEOUT_MS = 8000;

/** Both methods reject when the service is unreachable, refusing or slower than the timeout. */
export interface NameService {
  /** Resolves with names that include the stud prefix. */
  readonly suggestNames: (request: NameRequest) => Promise<string[]>;
  /** `invalid` means that the server will never accept this report, so a retry is useless. */
  readonly reportName: (report: NameReport) => Promise<'accepted' | 'invalid'>;
}

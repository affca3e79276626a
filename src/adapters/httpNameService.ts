import * as v from 'valibot';

import { nameListSchema } from '@/models/foalNames';
import { NAME_SERVICE_TIMEOUT_MS, type NameService } from '@/services/nameService';

/** The statuses that blame the report itself. Any other 4xx can come from a proxy, and may pass. */
const INVALID_REPORT_STATUSES = [400, 413];

/** With an undefined `baseUrl`, every call rejects. */
export function createHttpNameService(baseUrl: string | undefined): NameService {
  async function postJson(path: string, body: object): Promise<Response> {
    if (!baseUrl) throw new Error('NAME_SERVICE_URL was not set for this build');
    return fetch(`${baseUrl.replace(/\/$/, '')}${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(NAME_SERVICE_TIMEOUT_MS),
    });
  }

  return {
    async suggestNames(request) {
      const response = await postJson('/names', request);
      if (!response.ok) throw new Error(`POST /names returned status ${response.status}`);
      return v.parse(nameListSchema, await response.json()).names;
    },

    async reportName(report) {
      const { status } = await postJson('/names/report', report);
      if (status === 204) return 'accepted';
      if (INVALID_REPORT_STATUSES.includes(status)) return 'invalid';
      throw new Error(`POST /names/report returned status ${status}`);
    },
  };
}

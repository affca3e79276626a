import type { NameService } from '@/services/nameService';

export function createHttpNameService(baseUrl: string | undefined): NameService {
  return { baseUrl };
}

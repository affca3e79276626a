import type { NameRequest } from '@/models/foalNames';

export function buildNameRequest(overrides: Partial<NameRequest> = {}): NameRequest {
  return {
    prefix: '',
    sex: 'filly',
    initialSource: 'dam',
    initialLetter: 'B',
    maxLength: 18,
    breedType: 'standard',
    ...overrides,
  };
}

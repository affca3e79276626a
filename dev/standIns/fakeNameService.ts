import type { Clock } from '@/services/clock';
import type { NameService } from '@/services/nameService';

import type { StandInControls } from '../standInControls';

export function createFakeNameService(controls: StandInControls, clock: Clock): NameService {
  return { controls, clock };
}

import type { ReactNode } from 'react';

import type { Mare } from '@/models/mare';

export function WatchTeamButton(props: {
  readonly mare: Mare;
  readonly variant: 'row' | 'icon';
}): ReactNode {
  void props;
  return null;
}

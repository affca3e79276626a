import type { ReactNode } from 'react';

import type { Mare } from '@/models/mare';

export function StageCards(props: {
  readonly mare: Mare;
  readonly gestationDay: number;
}): ReactNode {
  void props;
  return null;
}

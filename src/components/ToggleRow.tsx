import type { ReactNode } from 'react';

import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

interface ToggleRowProps {
  readonly title: string;
  readonly detail?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

export function ToggleRow({ title, detail, value, onChange }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      detail={detail}
      accessory={<Toggle label={title} value={value} onChange={onChange} />}
    />
  );
}

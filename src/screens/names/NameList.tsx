import { type ReactNode, useState } from 'react';

import { RowGroup } from '@/components/RowGroup';

import { NameRow } from './NameRow';
import { NameSheet } from './NameSheet';
import type { NamingSubject } from './namingSubject';

interface NameListProps {
  readonly title: string;
  readonly names: readonly string[];
  readonly subject: NamingSubject;
  /** Gives each row a Report button. */
  readonly onReport?: (name: string) => void;
}

export function NameList({ title, names, subject, onReport }: NameListProps): ReactNode {
  const [selectedName, setSelectedName] = useState<string>();
  return (
    <>
      <RowGroup title={title}>
        {names.map((name) => (
          <NameRow
            key={name}
            name={name}
            subject={subject}
            onSelect={setSelectedName}
            onReport={onReport}
          />
        ))}
      </RowGroup>
      {selectedName ? (
        <NameSheet
          name={selectedName}
          subject={subject}
          onClose={() => setSelectedName(undefined)}
        />
      ) : null}
    </>
  );
}

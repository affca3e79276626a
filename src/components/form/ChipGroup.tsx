import type { ReactNode } from 'react';

import { Chip } from '../Chip';
import { Row } from '../Layout';

export interface ChipOptions<Option> {
  readonly options: readonly Option[];
  readonly getLabel: (option: Option) => string;
}

interface ChipGroupProps<Option> extends ChipOptions<Option> {
  readonly label: string;
  readonly role: 'radio' | 'checkbox';
  readonly selectedOptions: readonly (Option | null | undefined)[];
  readonly onPress: (option: Option) => void;
}

export function ChipGroup<Option extends string | number>({
  label,
  role,
  options,
  getLabel,
  selectedOptions,
  onPress,
}: ChipGroupProps<Option>): ReactNode {
  return (
    <Row isWrapping gap="sm" role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role={role}
          label={getLabel(option)}
          isSelected={selectedOptions.includes(option)}
          onPress={() => onPress(option)}
        />
      ))}
    </Row>
  );
}

import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface BulletListProps {
  readonly items: readonly string[];
  readonly icon?: IconName;
  readonly color?: ColorName;
}

export function BulletList({
  items,
  icon = 'circle-medium',
  color = 'primary',
}: BulletListProps): ReactNode {
  return (
    <Column gap="sm">
      {items.map((item) => (
        <Row key={item} gap="sm" align="flex-start">
          <Icon name={icon} color={color} />
          <Column isFlexible>
            <AppText variant="reading">{item}</AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

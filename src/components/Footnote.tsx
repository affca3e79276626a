import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface FootnoteProps {
  readonly text: string;
  readonly icon?: IconName;
  readonly color?: ColorName;
}

export function Footnote({
  text,
  icon = 'information-outline',
  color = 'textMuted',
}: FootnoteProps): ReactNode {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={18} color={color} />
      <Column isFlexible>
        <AppText variant="detail" color={color}>
          {text}
        </AppText>
      </Column>
    </Row>
  );
}

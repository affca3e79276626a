import type { ReactNode } from 'react';

import { type Tone, TONE_COLORS } from '@/theme/colors';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface NoticeProps {
  readonly title?: string;
  readonly message: string;
  readonly tone?: Tone;
  readonly icon?: IconName;
  /** Buttons under the message. */
  readonly children?: ReactNode;
  readonly testID?: string;
}

export function Notice({
  title,
  message,
  tone = 'neutral',
  icon = tone === 'danger' ? 'alert' : 'information-outline',
  children,
  testID,
}: NoticeProps): ReactNode {
  return (
    <Card tone={tone} testID={testID}>
      <Column gap="md">
        <Row align="flex-start" accessible role={tone === 'danger' ? 'alert' : undefined}>
          <Icon name={icon} color={TONE_COLORS[tone].foreground} />
          <Column isFlexible gap="xs">
            {title ? <AppText variant="label">{title}</AppText> : null}
            <AppText>{message}</AppText>
          </Column>
        </Row>
        {children}
      </Column>
    </Card>
  );
}

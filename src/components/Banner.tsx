import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, TONE_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface BannerProps {
  readonly title: string;
  readonly message: string;
  readonly icon: IconName;
  readonly tone: Tone;
  readonly onPress: () => void;
}

/** A compact notice that is one button. */
export function Banner({ title, message, icon, tone, onPress }: BannerProps): ReactNode {
  const { foreground } = TONE_COLORS[tone];
  return (
    <Card tone={tone} action={{ label: `${title}. ${message}`, onPress }} style={styles.banner}>
      <Row>
        <Icon name={icon} color={foreground} />
        <Column isFlexible>
          <AppText variant="smallLabel">{title}</AppText>
          <AppText variant="detail">{message}</AppText>
        </Column>
        <Icon name="chevron-right" color={foreground} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: 10, paddingRight: SPACING.sm },
});

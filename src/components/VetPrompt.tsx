import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

interface VetPromptProps {
  readonly title: string;
  readonly messages: readonly string[];
}

export function VetPrompt({ title, messages }: VetPromptProps): ReactNode {
  const borderColor = useTheme().colors.danger;
  return (
    <Card tone="danger" style={[styles.card, { borderColor }]} testID="vet-call-prompt">
      <Column accessible role="alert" gap="sm">
        <Row gap="sm">
          <Icon name="alert" size={26} color="danger" />
          <Column isFlexible>
            <AppText variant="heading">{title}</AppText>
          </Column>
        </Row>
        {messages.map((message) => (
          <AppText key={message} variant="reading">
            {message}
          </AppText>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
});

import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Tone, TONE_COLORS } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface LabelledAction {
  readonly label: string;
  readonly onPress: () => void;
}

interface CardProps {
  readonly children: ReactNode;
  readonly title?: string;
  readonly tone?: Tone;
  /** Makes the whole card one button. */
  readonly action?: LabelledAction;
  readonly style?: StyleProp<ViewStyle>;
  readonly testID?: string;
}

export function Card({ children, title, tone, action, style, testID }: CardProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[tone ? TONE_COLORS[tone].background : 'card'];
  const cardStyle = [
    styles.card,
    { backgroundColor, borderColor: tone ? backgroundColor : colors.border },
    style,
  ];

  const heading = title ? (
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
  ) : null;

  return action ? (
    <Touchable {...action} style={cardStyle} testID={testID}>
      {heading}
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle} testID={testID}>
      {heading}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, padding: SPACING.lg, gap: SPACING.sm },
});

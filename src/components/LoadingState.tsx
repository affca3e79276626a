import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Column } from './Layout';

export function LoadingState({ message }: { readonly message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column accessible aria-busy gap="md" align="center" justify="center" style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={message} />
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACING.xl },
});

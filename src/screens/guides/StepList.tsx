import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

export function StepList({ steps }: { readonly steps: readonly string[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="sm">
      {steps.map((step, index) => (
        <Row key={step} accessible gap="sm" align="flex-start">
          <View style={[styles.marker, { backgroundColor: colors.text }]}>
            <AppText variant="caption" color="card" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
          <Column isFlexible>
            <AppText variant="reading">{step}</AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 22,
    height: 22,
    marginTop: 1,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

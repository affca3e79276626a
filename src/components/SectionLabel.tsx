import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';

export function SectionLabel({ title }: { readonly title: string }): ReactNode {
  return (
    <AppText role="heading" variant="overline" color="textMuted" style={styles.label}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.sm },
});

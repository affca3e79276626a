import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Row } from './Layout';

interface ValueRowProps {
  readonly label: string;
  readonly value: string;
}

/** A read-only label and value in a `RowGroup`. A long value wraps under its label. */
export function ValueRow({ label, value }: ValueRowProps): ReactNode {
  return (
    <Row accessible isWrapping justify="space-between" style={styles.row}>
      <AppText color="textMuted">{label}</AppText>
      <AppText variant="label" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  value: { maxWidth: '100%' },
});

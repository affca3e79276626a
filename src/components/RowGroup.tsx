import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { Card } from './Card';
import { Column } from './Layout';
import { SectionLabel } from './SectionLabel';

interface RowGroupProps {
  readonly title?: string;
  readonly children: ReactNode;
}

/** A card of rows with a divider between them. */
export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {title ? <SectionLabel title={title} /> : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingVertical: 2, gap: 0 },
  divider: { height: 1, marginHorizontal: SPACING.lg },
});

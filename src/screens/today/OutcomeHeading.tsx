import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { SPACING } from '@/theme/metrics';

interface OutcomeHeadingProps {
  readonly title: string;
  readonly detail: string;
}

/** Takes the ring's position on Today once a pregnancy is over. */
export function OutcomeHeading({ title, detail }: OutcomeHeadingProps): ReactNode {
  return (
    <Column gap="sm" style={styles.heading}>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {detail}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.lg },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import type { HorseFigure } from './art/Horses';
import { Vignette } from './art/Vignette';
import { Button } from './Button';
import type { LabelledAction } from './Card';
import type { IconName } from './Icon';
import { Column } from './Layout';

interface EmptyStateProps {
  readonly title: string;
  readonly message: string;
  readonly icon?: IconName;
  readonly figure?: HorseFigure;
  /** Shown between the drawing and the title. */
  readonly badge?: ReactNode;
  readonly action?: LabelledAction;
}

export function EmptyState({
  title,
  message,
  icon,
  figure = 'mareInFoal',
  badge,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <Vignette figure={figure} icon={icon} />
      <Column gap="sm" align="center" style={styles.text}>
        {badge}
        <AppText role="heading" variant="heading" isCentered style={styles.text}>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered style={styles.text}>
          {message}
        </AppText>
      </Column>
      {action && (
        <Column style={styles.text}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.md },
  text: { width: '100%', maxWidth: 320 },
});

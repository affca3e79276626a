import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  readonly title: string;
  readonly detail?: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
  /** Shown instead of an icon tile. */
  readonly leading?: ReactNode;
  readonly badge?: BadgeProps;
  /** A separate control after the row's own touch target. */
  readonly accessory?: ReactNode;
  readonly onPress?: () => void;
  readonly testID?: string;
}

/** One row of a `RowGroup`. */
export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  badge,
  accessory,
  onPress,
  testID,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          {detail ? (
            <AppText variant="detail" color="textMuted">
              {detail}
            </AppText>
          ) : null}
        </View>
        {badge && <Badge {...badge} />}
      </View>
      {onPress && !accessory && !badge && <Icon name="chevron-right" color="textMuted" />}
    </>
  );
  const label = [title, detail, badge?.label].filter(Boolean).join(', ');

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={styles.content} testID={testID}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content} testID={testID}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { maxWidth: '100%', gap: 2 },
});

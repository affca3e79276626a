import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { LabelledAction } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/i18n/TranslationContext';
import type { ChecklistItem } from '@/models/checklist';
import { SPACING } from '@/theme/metrics';

const CHECKBOX_SIZE = 28;

interface ChecklistRowProps {
  readonly item: ChecklistItem;
  /** Without it the row is read-only. */
  readonly onChange: ((item: ChecklistItem) => void) | undefined;
  readonly link: LabelledAction | undefined;
}

export function ChecklistRow({ item, onChange, link }: ChecklistRowProps): ReactNode {
  const { t } = useTranslation();
  const { key, isDone } = item;
  const title = t(`checklist.items.${key}.title`);
  const detail = t(`checklist.items.${key}.detail`);
  const label = `${title}, ${detail}`;
  const pendingIcon = onChange ? 'checkbox-blank-circle-outline' : 'circle-medium';

  const content = (
    <>
      <Icon
        name={isDone ? 'check-circle' : pendingIcon}
        size={CHECKBOX_SIZE}
        color={isDone ? 'primary' : 'outline'}
      />
      <Column isFlexible style={styles.text}>
        <AppText variant="label" color={isDone ? 'textMuted' : 'text'}>
          {title}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {detail}
        </AppText>
      </Column>
    </>
  );

  return (
    <View>
      {onChange ? (
        <Touchable
          role="checkbox"
          label={label}
          aria-checked={isDone}
          onPress={() => onChange({ key, isDone: !isDone })}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View
          accessible
          aria-label={isDone ? `${t('common.done')}: ${label}` : label}
          style={styles.row}
        >
          {content}
        </View>
      )}
      {link && (
        <View style={styles.link}>
          <Button variant="soft" size="small" {...link} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { gap: 2, paddingTop: 3 },
  link: {
    alignItems: 'flex-start',
    paddingLeft: SPACING.lg + CHECKBOX_SIZE + SPACING.md,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Mare } from '@/models/mare';

import { MareAvatar } from './MareAvatar';

/** A longer name does not fit on one line of a 320-point screen at the title size. */
const MAX_TITLE_LENGTH = 10;

/** The mare's avatar and name over today's date, as shown on her wallpaper. */
export function MareHeading({ mare }: { readonly mare: Mare }): ReactNode {
  const { formatWeekdayDate } = useTranslation();
  const today = useToday();
  const nameVariant = mare.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <Row>
      <MareAvatar mare={mare} size={52} />
      <Column isFlexible>
        <Row gap="xs">
          <AppText variant={nameVariant} numberOfLines={3} style={styles.name}>
            {mare.name}
          </AppText>
          <Icon name="chevron-down" />
        </Row>
        <AppText variant="detail">{formatWeekdayDate(today)}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { useIsEditable } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Mare } from '@/models/mare';

/** On a narrower screen the two buttons share a row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 375;

interface TodayActionsProps {
  readonly mare: Mare;
  readonly isFoalingNear: boolean;
}

export function TodayActions({ mare, isFoalingNear }: TodayActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditable = useIsEditable(mare);
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const params = { mareId: mare.id };
  if (mare.isArchived) return null;

  return (
    <Row isWrapping gap="sm">
      {isEditable && (
        <Button
          variant={isFoalingNear ? 'soft' : 'primary'}
          isFlexible
          icon={hasIcons ? 'plus' : undefined}
          label={t('log.quickLog')}
          onPress={() => navigation.navigate('QuickLog', params)}
          testID="quick-log-button"
        />
      )}
      <Button
        variant={isFoalingNear ? 'primary' : 'soft'}
        isFlexible
        icon={hasIcons ? 'timer-outline' : undefined}
        label={t('foaling.mode')}
        onPress={() => navigation.navigate('Foaling', params)}
        testID="foaling-mode-button"
      />
    </Row>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { GestationBar } from '@/components/GestationBar';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { useIsEditable } from '@/hooks/useAppState';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Mare } from '@/models/mare';
import { getGestationProgress } from '@/selectors/gestationProgress';
import { formatMareSummary } from '@/selectors/pregnancySummary';

import { MareAvatar } from '../shared/MareAvatar';

export function ProfileCard({ mare }: { readonly mare: Mare }): ReactNode {
  const translator = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isEditable = useIsEditable(mare);
  const progress = getGestationProgress(mare, today);

  return (
    <Card>
      <Column gap="md">
        <Row>
          <MareAvatar mare={mare} size={68} />
          <Column isFlexible>
            <AppText variant="heading">{mare.name}</AppText>
            <AppText variant="detail" color="textMuted">
              {formatMareSummary(translator, mare, today)}
            </AppText>
          </Column>
          {isEditable && (
            <IconButton
              icon="pencil-outline"
              background="primarySoft"
              label={translator.t('mare.edit')}
              onPress={() => navigation.navigate('MareDetails', { mareId: mare.id })}
            />
          )}
        </Row>
        {progress && <GestationBar gestationDay={progress.gestationDay} />}
      </Column>
    </Card>
  );
}

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { BulletList } from '@/components/BulletList';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { Screen } from '@/components/Screen';
import { useAppState } from '@/hooks/useAppState';
import { getTopicLists } from '@/i18n/guideText';
import { useTranslation } from '@/i18n/TranslationContext';
import type { GuideTopic } from '@/models/guides';
import { getOngoingBreedingDate } from '@/models/mare';
import type { StackRoutes } from '@/navigation/routes';
import { getSelectedMare } from '@/selectors/mares';

import { GuideBanner } from './GuideBanner';
import { StepList } from './StepList';
import { CallVetButton } from '../shared/CallVetButton';

/** Topics that an owner may open during labour. */
const FOALING_MODE_TOPICS: readonly GuideTopic[] = ['foalingSigns', 'birth', 'redBag'];

export function GuideTopicScreen({
  navigation,
  route,
}: NativeStackScreenProps<StackRoutes, 'GuideTopic'>): ReactNode {
  const { t, language } = useTranslation();
  const mare = useAppState(getSelectedMare);
  const { topic } = route.params;
  const { steps, normal, callVet } = getTopicLists(language, topic);
  const canFoal =
    mare !== undefined && !mare.isArchived && getOngoingBreedingDate(mare) !== undefined;

  return (
    <Screen title={t(`guideTopics.${topic}.title`)} footer={<CallVetButton mare={mare} />}>
      <GuideBanner guideKey={topic} />
      <AppText variant="reading">{t(`guideTopics.${topic}.introduction`)}</AppText>
      {steps.length > 0 && (
        <Card title={t('guides.steps')}>
          <StepList steps={steps} />
        </Card>
      )}
      {canFoal && FOALING_MODE_TOPICS.includes(topic) && (
        <Button
          variant="soft"
          icon="timer-outline"
          label={t('foaling.mode')}
          onPress={() => navigation.navigate('Foaling', { mareId: mare.id })}
        />
      )}
      <Card title={t('guides.normal')}>
        <BulletList items={normal} icon="check-circle-outline" />
      </Card>
      <Card title={t('guides.callVet')} tone="danger">
        <BulletList items={callVet} icon="alert-outline" color="danger" />
      </Card>
      <Disclaimer />
    </Screen>
  );
}

import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Turntable } from '@/components/animals/Turntable';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { Footnote } from '@/components/Footnote';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useAppState, useIsPremium } from '@/hooks/useAppState';
import { useToday } from '@/hooks/useNow';
import { formatApproximateWeight } from '@/i18n/guideText';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { GROWTH_STAGES, type GrowthStage } from '@/models/growth';
import { getCurrentGrowthStage, isGrowthHidden } from '@/selectors/guides';
import { getSelectedMare } from '@/selectors/mares';
import { SPACING } from '@/theme/metrics';

import { MonthStrip } from './MonthStrip';
import { SizeCard } from './SizeCard';
import { LockedState } from '../shared/LockedState';

function Measurement({
  label,
  value,
}: {
  readonly label: string;
  readonly value: string;
}): ReactNode {
  return (
    <Card style={styles.measurement}>
      <Column accessible>
        <AppText variant="detail" color="textMuted">
          {label}
        </AppText>
        <AppText variant="heading">{value}</AppText>
      </Column>
    </Card>
  );
}

function GrowthMonths({
  currentStage,
}: {
  readonly currentStage: GrowthStage | undefined;
}): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const [selectedStage, setSelectedStage] = useState(currentStage ?? GROWTH_STAGES[0]);
  const { month, animal, lengthCm, weightGrams } = selectedStage;

  return (
    <>
      <MonthStrip
        selectedStage={selectedStage}
        currentStage={currentStage}
        onSelect={setSelectedStage}
      />
      <Turntable animal={animal} />
      <Column gap="xs">
        <AppText variant="overline" color="textMuted">
          {joinDetails(
            t('growth.month', { month }),
            selectedStage === currentStage && t('growth.thisMonth'),
          )}
        </AppText>
        <AppText role="heading" variant="title">
          {t(`growth.animals.${animal}.size`)}
        </AppText>
      </Column>
      <Row isWrapping align="stretch">
        <Measurement
          label={t('growth.length')}
          value={t('growth.centimetres', { value: lengthCm })}
        />
        <Measurement
          label={t('growth.weight')}
          value={formatApproximateWeight(translator, weightGrams)}
        />
      </Row>
      <AppText variant="reading">{t(`growth.animals.${animal}.development`)}</AppText>
      <Footnote icon="ruler" text={t('growth.sizeNote')} />
      <Disclaimer />
    </>
  );
}

function GrowthContent(): ReactNode {
  const { t } = useTranslation();
  const mare = useAppState(getSelectedMare);
  const isPremium = useIsPremium();
  const today = useToday();
  const currentStage = mare && getCurrentGrowthStage(mare, today);

  if (mare && isGrowthHidden(mare))
    return <Notice icon="heart-outline" message={t('growth.hidden')} />;
  if (isPremium) return <GrowthMonths currentStage={currentStage} />;
  return (
    <>
      {currentStage && <SizeCard stage={currentStage} />}
      <LockedState feature="growth" />
    </>
  );
}

export function GrowthScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('growth.title')}>
      <GrowthContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  measurement: { flexGrow: 1, minWidth: '45%', paddingVertical: SPACING.md },
});

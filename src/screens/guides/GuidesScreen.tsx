import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Disclaimer } from '@/components/Disclaimer';
import { Column, Row } from '@/components/Layout';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { useAppState } from '@/hooks/useAppState';
import { useToday } from '@/hooks/useNow';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { GUIDE_SECTIONS, type GuideKey } from '@/models/guides';
import { getGestationProgress } from '@/selectors/gestationProgress';
import { getCurrentGrowthStage, isGrowthHidden, listCurrentGuides } from '@/selectors/guides';
import { getSelectedMare } from '@/selectors/mares';

import { GuideCard } from './GuideCard';
import { useChecklist } from './useChecklist';
import { SizeRow } from '../growth/SizeRow';

/** Above this text scale, a long word no longer fits half of a 320-point screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

export function GuidesScreen(): ReactNode {
  const { t } = useTranslation();
  const mare = useAppState(getSelectedMare);
  const today = useToday();
  const { mareInFoal, checklist } = useChecklist();
  const isSingleColumn = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  const progress = mare && getGestationProgress(mare, today);
  const dayText = progress && t('gestation.dayNumber', { day: progress.gestationDay });
  const currentGuides = mare ? listCurrentGuides(mare, today) : [];

  function getStatus(guideKey: GuideKey): string | undefined {
    if (guideKey !== 'checklist' || !mareInFoal) return undefined;
    const { doneCount, totalCount } = checklist;
    return t('checklist.progress', { doneCount, totalCount });
  }

  return (
    <Screen exit="none" title={t('common.tabs.Guides')} subtitle={joinDetails(mare?.name, dayText)}>
      {currentGuides.length > 0 && (
        <Column gap="md" testID="current-guides">
          <SectionLabel title={t('guides.currentStage')} />
          {currentGuides.map((guideKey, index) => (
            <GuideCard
              key={guideKey}
              guideKey={guideKey}
              layout={index === 0 || isSingleColumn ? 'banner' : 'row'}
              status={getStatus(guideKey)}
            />
          ))}
        </Column>
      )}
      {!(mare && isGrowthHidden(mare)) && (
        <RowGroup>
          <SizeRow stage={mare && getCurrentGrowthStage(mare, today)} />
        </RowGroup>
      )}
      {GUIDE_SECTIONS.map(({ key, guideKeys }) => (
        <Fragment key={key}>
          <SectionLabel title={t(`guides.sections.${key}`)} />
          <Row isWrapping align="stretch">
            {guideKeys.map((guideKey) => (
              <Row
                key={guideKey}
                align="stretch"
                style={isSingleColumn ? styles.fullCell : styles.halfCell}
              >
                <GuideCard guideKey={guideKey} layout="tile" status={getStatus(guideKey)} />
              </Row>
            ))}
          </Row>
        </Fragment>
      ))}
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullCell: { width: '100%' },
  halfCell: { width: '40%', flexGrow: 1 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useIsPremium } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import { getDailyNoteKey } from '@/models/dailyNotes';
import { getGrowthStage } from '@/models/growth';
import type { Mare } from '@/models/mare';

import { SizeRow } from '../growth/SizeRow';
import { FEATURE_ICONS } from '../shared/LockedState';

interface StageCardsProps {
  readonly mare: Mare;
  readonly gestationDay: number;
}

/** This month's size and the daily note, for an ongoing pregnancy. */
export function StageCards({ mare, gestationDay }: StageCardsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const hasDailyNote = !mare.isArchived;

  return (
    <>
      <RowGroup>
        <SizeRow stage={getGrowthStage(gestationDay)} />
        {hasDailyNote && !isPremium && (
          <ListRow
            icon={FEATURE_ICONS.dailyNote}
            tone="neutral"
            title={t('dailyNotes.title')}
            detail={t('premium.badge')}
            onPress={() => navigation.navigate('Paywall', { reason: 'dailyNote' })}
          />
        )}
      </RowGroup>
      {hasDailyNote && isPremium && (
        <Card title={t('dailyNotes.title')} testID="daily-note">
          <AppText variant="reading">
            {t(`dailyNotes.notes.${getDailyNoteKey(gestationDay)}`)}
          </AppText>
          <Footnote text={t('foaling.disclaimer')} />
        </Card>
      )}
    </>
  );
}

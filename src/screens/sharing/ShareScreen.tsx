import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { useToday } from '@/hooks/useNow';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { getPregnancy } from '@/models/mare';
import { listShareCards } from '@/selectors/keepsakes';
import { getFoalName } from '@/selectors/offspring';
import { formatPregnancyTitle } from '@/selectors/pregnancySummary';

import { ShareCardView } from './cards/ShareCardView';
import { usePremiumBadge } from './usePremiumBadge';
import { WatchTeamButton } from './WatchTeamButton';
import { WatchTeamPreview } from './WatchTeamPreview';
import { FEATURE_ICONS } from '../shared/LockedState';
import { type MareScreenProps, withMare } from '../shared/withMare';

const THUMBNAIL_WIDTH = 80;
const DOCUMENTS = [
  { feature: 'pregnancyRecord', routeName: 'RecordPreview' },
  { feature: 'album', routeName: 'AlbumPreview' },
] as const;

function ShareOptions({ mare, params }: MareScreenProps<'Share'>): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const premiumBadge = usePremiumBadge();
  const pregnancy = getPregnancy(mare, params.pregnancyId);
  const cards = listShareCards(mare, pregnancy, useToday());
  const isInFoal = cards.some(({ kind }) => kind === 'dayCount');
  const needsBirthRecord = pregnancy.outcome === 'foaled' && cards.length === 0 && !mare.isArchived;

  return (
    <Screen
      title={t('mare.rows.share')}
      subtitle={joinDetails(
        mare.name,
        mare.pregnancies.length > 1 && formatPregnancyTitle(translator, pregnancy),
      )}
    >
      {(cards.length > 0 || needsBirthRecord) && (
        <RowGroup title={t('sharing.pictures')}>
          {cards.map((card) => (
            <ListRow
              key={card.id}
              leading={
                <View aria-hidden>
                  <ShareCardView
                    mare={mare}
                    pregnancy={pregnancy}
                    card={card}
                    width={THUMBNAIL_WIDTH}
                  />
                </View>
              }
              title={t(`documents.titles.${card.kind}`)}
              detail={'foal' in card ? getFoalName(t, card.foal) : t('sharing.details.dayCount')}
              badge={card.kind === 'certificate' ? premiumBadge : undefined}
              onPress={() => navigation.navigate('CardPreview', { ...params, cardId: card.id })}
            />
          ))}
          {needsBirthRecord && (
            <ListRow
              icon="horseshoe"
              title={t('foals.addRecord')}
              detail={t('sharing.needsBirthRecord')}
              onPress={() => navigation.navigate('BirthRecord', params)}
            />
          )}
        </RowGroup>
      )}
      {isInFoal && (
        <Column gap="sm">
          <SectionLabel title={t('sharing.watchTeam.title')} />
          {premiumBadge ? (
            <WatchTeamButton mare={mare} variant="row" />
          ) : (
            <WatchTeamPreview mare={mare} />
          )}
        </Column>
      )}
      <RowGroup title={t('sharing.documents')}>
        {DOCUMENTS.map(({ feature, routeName }) => (
          <ListRow
            key={feature}
            icon={FEATURE_ICONS[feature]}
            title={t(`documents.titles.${feature}`)}
            detail={t(`sharing.details.${feature}`)}
            badge={premiumBadge}
            onPress={() => navigation.navigate(routeName, params)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

export const ShareScreen = withMare(ShareOptions);

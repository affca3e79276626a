import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslation } from '@/i18n/TranslationContext';
import { formatOutcome } from '@/selectors/pregnancySummary';
import { RADII } from '@/theme/metrics';

import { PregnancyFoals } from '../shared/PregnancyFoals';
import { Wallpaper } from '../shared/Wallpaper';
import { type MareScreenProps, withMare } from '../shared/withMare';

function Offspring({ mare }: MareScreenProps<'Offspring'>): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const liveBirths = mare.pregnancies.filter(({ outcome }) => outcome === 'foaled').toReversed();

  return (
    <Screen title={t('foals.offspring')} subtitle={mare.name}>
      {liveBirths.length > 0 && (
        <Wallpaper
          choice={{ wallpaperId: mare.wallpaperId }}
          figure="mareAndFoal"
          style={styles.scene}
        />
      )}
      {liveBirths.map((pregnancy) => (
        <Column key={pregnancy.id} gap="sm">
          <SectionLabel title={formatOutcome(translator, pregnancy)} />
          <PregnancyFoals mare={mare} pregnancy={pregnancy} />
        </Column>
      ))}
      {liveBirths.length === 0 && (
        <EmptyState
          figure="foal"
          title={t('foals.emptyTitle')}
          message={t('foals.emptyMessage')}
          action={{
            label: t('foals.openToday'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
          }}
        />
      )}
    </Screen>
  );
}

export const OffspringScreen = withMare(Offspring);

const styles = StyleSheet.create({
  scene: { aspectRatio: 2.4, borderRadius: RADII.card, overflow: 'hidden' },
});

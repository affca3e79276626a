import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Landscape } from '@/components/art/Landscape';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ValueRow } from '@/components/ValueRow';
import { useImageUri } from '@/hooks/useImageUri';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { findById } from '@/models/collections';
import { type Foal, MAX_FOALS_PER_PREGNANCY } from '@/models/foals';
import { getPregnancy } from '@/models/mare';
import { listFoalDetails, listFoalingTimes } from '@/selectors/foalingText';
import { formatFoalAge, getFoalName } from '@/selectors/offspring';
import { getLandscapePalette } from '@/theme/landscapes';
import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { PregnancyLinkRow } from '../shared/PregnancyLinkRow';
import { type MareScreenProps, withMare } from '../shared/withMare';

/** The drawing stays under the photo, so it also covers a missing file. */
function FoalPortrait({ foal }: { readonly foal: Foal }): ReactNode {
  const palette = getLandscapePalette('dawn', useTheme().isDark);
  const photoUri = useImageUri(foal.photo, 'full');
  return (
    <View aria-hidden style={styles.portrait}>
      <Landscape palette={palette} figure="foal" framing="close" />
      {photoUri ? <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

function FoalPage({ mare, params }: MareScreenProps<'Foal'>): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const today = useToday();
  const pregnancy = getPregnancy(mare, params.pregnancyId);
  const foal = findById(pregnancy.foals, params.foalId);
  if (!foal) return <MissingRecordScreen />;

  const pregnancyParams = { mareId: mare.id, pregnancyId: pregnancy.id };
  const editButton = !mare.isArchived && (
    <IconButton
      icon="pencil-outline"
      background="primarySoft"
      label={t('foals.edit')}
      onPress={() => navigation.navigate('BirthRecord', params)}
    />
  );

  return (
    <Screen
      title={getFoalName(t, foal)}
      subtitle={formatFoalAge(t, foal.bornAt, today)}
      headerAccessory={editButton}
    >
      <FoalPortrait foal={foal} />
      <RowGroup>
        {listFoalDetails(translator, mare, { pregnancy, foal }).map((detail) => (
          <ValueRow key={detail.label} {...detail} />
        ))}
      </RowGroup>
      <RowGroup title={t('foaling.titles.ongoing')}>
        {listFoalingTimes(translator, pregnancy.foalingSession).map((time) => (
          <ValueRow key={time.label} {...time} />
        ))}
      </RowGroup>
      <RowGroup>
        <PregnancyLinkRow routeName="Share" params={pregnancyParams} />
        <PregnancyLinkRow routeName="Names" params={params} />
      </RowGroup>
      {!mare.isArchived && pregnancy.foals.length < MAX_FOALS_PER_PREGNANCY && (
        <Button
          variant="text"
          label={t('foals.addSecond')}
          onPress={() => navigation.navigate('BirthRecord', pregnancyParams)}
        />
      )}
    </Screen>
  );
}

export const FoalScreen = withMare(FoalPage);

const styles = StyleSheet.create({
  portrait: { aspectRatio: 1.5, borderRadius: RADII.card, overflow: 'hidden' },
});

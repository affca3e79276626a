import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { HorseFigure } from '@/components/art/Horses';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/i18n/TranslationContext';
import { getCurrentPregnancy, getOngoingBreedingDate, type Mare } from '@/models/mare';
import { CONTENT_COLUMN, SPACING } from '@/theme/metrics';

import { MareHeading } from '../shared/MareHeading';
import { Wallpaper } from '../shared/Wallpaper';

function getFigure(mare: Mare): HorseFigure {
  if (getOngoingBreedingDate(mare)) return 'mareInFoal';
  return getCurrentPregnancy(mare).outcome === 'foaled' ? 'mareAndFoal' : 'mare';
}

export function TodayHeader({ mare }: { readonly mare: Mare }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;

  return (
    <Wallpaper choice={mare} figure={getFigure(mare)} style={[styles.scene, { paddingTop }]}>
      <Row style={styles.header}>
        <Touchable
          label={t('mare.switch', { name: mare.name })}
          onPress={() => navigation.navigate('MareSwitcher')}
          style={styles.switcher}
        >
          <MareHeading mare={mare} />
        </Touchable>
        <IconButton
          icon="bell-outline"
          background="card"
          label={t('calendar.views.reminders')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Timeline', params: { view: 'reminders' } })
          }
        />
      </Row>
    </Wallpaper>
  );
}

const styles = StyleSheet.create({
  scene: { paddingBottom: 122 },
  header: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  switcher: { flex: 1 },
});

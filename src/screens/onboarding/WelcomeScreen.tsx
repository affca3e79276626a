import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Landscape } from '@/components/art/Landscape';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { SceneLayout } from '@/components/SceneLayout';
import { StatusBarBackdrop } from '@/components/StatusBarBackdrop';
import { useTranslation } from '@/i18n/TranslationContext';
import { getLandscapePalette } from '@/theme/landscapes';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { ImportBackupButton } from '../backup/ImportBackupButton';
import { LanguageChips } from '../shared/LanguageChips';
import { RestorePurchasesButton } from '../shared/RestorePurchasesButton';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const palette = getLandscapePalette('dawn', useTheme().isDark);

  const scene = (
    <View style={[styles.scene, { paddingTop: insets.top + SPACING.xs }]}>
      <Landscape palette={palette} figure="mareAndFoal" framing="close" />
      <Button
        variant="text"
        size="small"
        label={t('welcome.lookAround')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Guides' })}
      />
    </View>
  );

  return (
    <>
      <SceneLayout scene={scene}>
        <Column gap="sm" align="center" style={styles.heading}>
          <AppText role="heading" variant="display">
            {t('common.appName')}
          </AppText>
          <AppText variant="reading" color="textMuted" isCentered>
            {t('welcome.tagline')}
          </AppText>
        </Column>
        <Column align="center" style={styles.languages}>
          <LanguageChips />
        </Column>
        <Column gap="xs" style={{ paddingBottom: insets.bottom }}>
          <Button label={t('mare.addFirst')} onPress={() => navigation.navigate('AddMare')} />
          <Row isWrapping gap="xs">
            <ImportBackupButton />
            <RestorePurchasesButton />
          </Row>
          <AppText variant="detail" color="textMuted" isCentered>
            {t('welcome.privacy')}
          </AppText>
        </Column>
      </SceneLayout>
      <StatusBarBackdrop color={palette.skyTop} />
    </>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: 220, alignItems: 'flex-end' },
  heading: { paddingTop: SPACING.md },
  languages: { paddingVertical: SPACING.sm },
});

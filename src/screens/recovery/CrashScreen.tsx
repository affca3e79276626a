import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { exportRawData } from '@/actions/recovery';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SCREEN_CONTENT_STYLE } from '@/components/ScreenFrame';
import { useAppState } from '@/hooks/useAppState';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';
import { getSelectedMare } from '@/selectors/mares';
import { useTheme } from '@/theme/ThemeContext';

import { CallVetButton } from '../shared/CallVetButton';

/** The error boundary's fallback. It renders outside the navigator and keeps Call vet reachable. */
export function CrashScreen({ onRetry }: { readonly onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runAction = useRunAction();
  const mare = useAppState(getSelectedMare);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
        <EmptyState
          figure="mare"
          icon="alert-circle-outline"
          title={t('recovery.crash.title')}
          message={t('recovery.crash.message')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
        {mare?.vetPhone ? <CallVetButton mare={mare} /> : null}
        <Button
          variant="text"
          label={t('recovery.export.title')}
          onPress={() => runAction(exportRawData, { failureKey: 'recovery.export.failed' })}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

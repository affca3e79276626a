import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { startApp, startBackgroundTasks } from '@/actions/startup';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastProvider } from '@/components/Toast';
import { AppContextProvider, useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useSelectedTheme } from '@/hooks/useSelectedTheme';
import { LanguageContext } from '@/i18n/TranslationContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/recovery/CrashScreen';
import type { Services } from '@/services/services';
import { createAppContext } from '@/storage/appContext';
import { FONT_ASSETS } from '@/theme/fontAssets';
import { ThemeContext } from '@/theme/ThemeContext';

function LoadedApp(): ReactNode {
  const language = useAppState((state) => state.settings.language);
  const theme = useSelectedTheme();
  const context = useAppContext();

  useEffect(() => startBackgroundTasks(context), [context]);
  return (
    <LanguageContext value={language}>
      <ThemeContext value={theme}>
        <ToastProvider>
          <ErrorBoundary
            renderFallback={(resetBoundary) => <CrashScreen onRetry={resetBoundary} />}
          >
            <RootNavigator />
          </ErrorBoundary>
        </ToastProvider>
      </ThemeContext>
    </LanguageContext>
  );
}

export function App({ services }: { readonly services: Services }): ReactNode {
  const [context] = useState(() => createAppContext(services));
  const isDataLoaded = useStore(context.store, (state) => state.loadStatus !== 'loading');
  // After a font error the app starts with the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void startApp(context);
  }, [context]);

  useEffect(() => {
    if (isReady) services.device.hideSplashScreen();
  }, [isReady, services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppContextProvider value={context}>{isReady && <LoadedApp />}</AppContextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

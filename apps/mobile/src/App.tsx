import type { Services } from '@portside/core';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { FailureScreen } from './components/FailureScreen';
import { Screen } from './components/Screen';
import { Spinner } from './components/Spinner';
import { ThemeContext, useSystemTheme } from './components/theme';
import { ToastHost } from './components/ToastHost';
import './i18n';
import { AppNavigator } from './navigation/AppNavigator';
import {
  EngineContext,
  ResetContext,
  ServicesContext,
  useServices,
  ViewsContext,
} from './stores/contexts';
import { useEngineStartup, type EngineStartup } from './stores/use-engine-startup';
import type { Views } from './views';

interface AppProps {
  services: Services;
  views: Views;
}

export function App({ services, views }: AppProps) {
  // A background launch has no window, and `SafeAreaProvider` then renders no children.
  const startup = useEngineStartup(services);
  const theme = useSystemTheme();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="default" />
        <ServicesContext value={services}>
          <ViewsContext value={views}>
            <ThemeContext value={theme}>
              <ToastHost>
                <AppContent startup={startup} />
              </ToastHost>
            </ThemeContext>
          </ViewsContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ startup }: { startup: EngineStartup }) {
  const { t } = useTranslation();
  const { logError } = useServices();

  switch (startup.status) {
    case 'starting':
      return (
        <Screen>
          <Spinner label={t('starting')} isFullSize />
        </Screen>
      );
    case 'failed':
      return (
        <FailureScreen
          title={t('startFailure.title')}
          message={t('startFailure.message')}
          action={{ label: t('actions.tryAgain'), onPress: startup.retry }}
        />
      );
    case 'ready':
      // The boundary is inside the engine's lifetime, so a failed screen does not stop a transfer.
      return (
        <EngineContext value={startup.engine}>
          <ResetContext value={startup.reset}>
            <ErrorBoundary onError={logError}>
              <AppNavigator />
            </ErrorBoundary>
          </ResetContext>
        </EngineContext>
      );
  }
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

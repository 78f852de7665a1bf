import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './features/launch/CrashScreen';
import { ErrorBoundary } from './features/launch/ErrorBoundary';
import { LoadErrorScreen } from './features/launch/LoadErrorScreen';
import { RecoveryScreen } from './features/launch/RecoveryScreen';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/ports/services';
import { ServicesContext, useServices } from './services/ServicesContext';
import { applyFeedbackSettings } from './store/applyFeedbackSettings';
import type { AppStore } from './store/createAppStore';
import { StoreProvider, useAppState } from './store/StoreProvider';
import { type Launch, useLaunch } from './store/useLaunch';
import { FONT_ASSETS } from './ui/theme/fonts';
import { ThemeProvider } from './ui/theme/ThemeProvider';

// The splash screen stays until the fonts and the document have loaded.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const launch = useLaunch(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    if (fontError) services.logger.logError('loadFonts', fontError);
  }, [fontError, services]);

  if (launch.kind === 'loading' || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView style={styles.root} onLayout={() => hideSplashScreen()}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <LaunchContent launch={launch} />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LaunchContent({ launch }: { launch: Exclude<Launch, { kind: 'loading' }> }): ReactNode {
  if (launch.kind === 'ready') {
    return (
      <StoreProvider store={launch.store}>
        <LoadedApp store={launch.store} />
      </StoreProvider>
    );
  }
  return (
    <ThemeProvider appearance="system">
      {launch.kind === 'corrupt' ? (
        <RecoveryScreen previousDocument={launch.previousDocument} onContinue={launch.continueWithDocument} />
      ) : (
        <LoadErrorScreen cause={launch.kind} onRetry={launch.retryLoad} />
      )}
    </ThemeProvider>
  );
}

function LoadedApp({ store }: { store: AppStore }): ReactNode {
  const services = useServices();
  const appearance = useAppState((state) => state.document.settings.appearance);
  useEffect(() => services.systemSettings.setAppearance(appearance), [appearance, services]);

  return (
    <ServicesContext value={applyFeedbackSettings(services, store)}>
      <ThemeProvider appearance={appearance}>
        <ErrorBoundary
          logger={services.logger}
          renderFallback={(retryRender) => <CrashScreen onRetry={retryRender} />}
        >
          <RootNavigator />
        </ErrorBoundary>
      </ThemeProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

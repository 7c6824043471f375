import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { QuestionHost } from './src/components/Modals/QuestionHost';
import { ToastHost } from './src/components/Modals/ToastHost';
import { ThemeProvider } from './src/components/ThemeProvider';
import { ICON_FONT } from './src/components/UI/Icon';
import { TITLE_FONT } from './src/constants/theme';
import { AppNavigator } from './src/navigation/AppNavigator';
import { FailureScreen } from './src/screens/Failure';
import { CrashBoundary } from './src/screens/Failure/CrashBoundary';
import type { Services } from './src/services';
import { useLaunchStore } from './src/state/launch';
import { ServicesContext } from './src/state/servicesContext';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <Launch />
            <QuestionHost />
            <ToastHost />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

/** Holds the splash screen until the fonts and the student's data are there, or cannot be. */
function Launch(): ReactNode {
  const [hasFonts, fontError] = useFonts({ [TITLE_FONT]: Fredoka_500Medium, ...ICON_FONT });
  const { status, error, open, runInBackground } = useLaunchStore((state) => state);
  const isSettled = status !== 'opening' && (hasFonts || fontError !== null);

  useEffect(() => void open(), [open]);
  useEffect(() => (status === 'ready' ? runInBackground() : undefined), [status, runInBackground]);
  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (status === 'failed') {
    return <FailureScreen title="Leeway cannot open your data" error={error} onRetry={open} />;
  }
  return (
    <CrashBoundary>
      <AppNavigator />
    </CrashBoundary>
  );
}

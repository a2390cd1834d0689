import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { fontFiles, KitProvider } from '@/components/ui';
import { deviceCalendar, deviceLanguage } from '@/i18n';
import { AppNavigator } from '@/navigation/shell/AppNavigator';
import { declareLook } from '@/platform/page';
import type { Notifier } from '@/services/notifier';

export interface AppParts {
  notifier?: Notifier;
}

/** Builds the app's root component from what its entry point hands in. */
export const createApp: (parts: AppParts) => ComponentType = () => App;

function App(): ReactNode {
  const [fontsLoaded, fontFault] = useFonts(fontFiles);
  const ready = fontsLoaded || !!fontFault;
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  useEffect(
    () => declareLook({ language: deviceLanguage(), scheme, followsSystem: true }),
    [scheme],
  );

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KitProvider scheme={scheme} calendar={deviceCalendar()}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <ErrorBoundary>
            <AppNavigator />
          </ErrorBoundary>
        </KitProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

void preventAutoHideAsync();

import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync as holdSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { fontFiles, KitProvider } from '@/components/ui';
import { deviceCalendar, deviceLanguage, i18n } from '@/i18n';
import { AppNavigator } from '@/navigation/shell/AppNavigator';
import { createDevice } from '@/platform/device';
import { declareLook } from '@/platform/page';
import type { Device } from '@/services/device';
import type { Notifier } from '@/services/notifier';
import { Client, ClientContext, NotifierContext, usePreferences } from '@/store';

interface Parts {
  device?: Device;
  notifier?: Notifier;
}

/** Builds the app's root component from what its entry point hands in. */
export function createApp({ device = createDevice(), notifier }: Parts = {}): ComponentType {
  void holdSplash();
  // Fonts that fail to load leave the system's, which is no reason not to start.
  const starting = Promise.all([Client.open(device), loadFonts(fontFiles).catch(() => undefined)]);

  return function Root() {
    const [client, setClient] = useState<Client>();
    useEffect(() => void starting.then(([opened]) => setClient(opened)), []);
    if (!client) return null;
    return (
      <ClientContext value={client}>
        <NotifierContext value={notifier}>
          <App />
        </NotifierContext>
      </ClientContext>
    );
  };
}

function App(): ReactNode {
  const preferences = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const followsSystem = preferences.theme === 'system';
  const scheme = preferences.theme === 'system' ? systemScheme : preferences.theme;
  const language = preferences.language ?? deviceLanguage();

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    declareLook({ language, scheme, followsSystem });
  }, [language, scheme, followsSystem]);
  useEffect(() => void hideSplash(), []);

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

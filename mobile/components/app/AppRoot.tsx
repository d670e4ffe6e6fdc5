import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { FONT_ASSETS } from '@/constants/fonts';
import { layout } from '@/constants/layout';
import { ServicesContext } from '@/context/services';
import { i18n } from '@/i18n';
import { createAppServices } from '@/services/app-services';
import type { DeviceAdapters } from '@/services/device/adapters';
import { createQueryClient } from '@/services/query-client';
import { readDeviceSetting } from '@/services/store/settings';
import { FatalError } from './FatalError';
import { routeContext } from './route-context';

void SplashScreen.preventAutoHideAsync();

async function startApp(device: DeviceAdapters) {
  await loadFonts(FONT_ASSETS);
  const services = await createAppServices(device);
  const locale = await readDeviceSetting(services.database, 'locale');
  if (locale) await i18n.changeLanguage(locale);
  return { services, queryClient: createQueryClient(services.database) };
}

// Android remounts the root in the same runtime when it recreates the activity.
const startups = new WeakMap<DeviceAdapters, ReturnType<typeof startApp>>();

/** The component that each entry point registers, with its own adapters. */
export function AppRoot({ device }: { device: DeviceAdapters }) {
  const [startup, setStartup] = useState<
    Awaited<ReturnType<typeof startApp>> | 'pending' | 'failed'
  >('pending');

  const runStartup = useCallback(() => {
    const startupPromise = startups.get(device) ?? startApp(device);
    startups.set(device, startupPromise);
    startupPromise.then(setStartup, (error: unknown) => {
      startups.delete(device);
      console.warn('Startup failed', error);
      setStartup('failed');
    });
  }, [device]);
  useEffect(runStartup, [runStartup]);

  if (startup === 'pending') return null;
  if (startup === 'failed') return <FatalError onRetry={runStartup} />;
  return (
    <GestureHandlerRootView style={layout.fill}>
      <KeyboardProvider>
        <ServicesContext value={startup.services}>
          <QueryClientProvider client={startup.queryClient}>
            <ExpoRoot context={routeContext} />
            <StatusBar style="light" />
          </QueryClientProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

import { type ErrorBoundaryProps, Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { FatalError } from '@/components/app/FatalError';
import { colors } from '@/constants/theme';
import { OverlayProvider } from '@/context/OverlayProvider';
import { useServices } from '@/context/services';
import { useDeviceSetting } from '@/hooks/useAccount';
import { subscribeToResume } from '@/services/query-client';

const SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.page },
  // On iOS 26 the back gesture starts anywhere by default, and would take over the sliders.
  fullScreenGestureEnabled: false,
};

// Puts the tabs beneath a screen that is opened by a deep link.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <FatalError onRetry={() => void retry()} />;
}

export default function RootLayout() {
  const { sync } = useServices();
  const isLoaded = useDeviceSetting('isOnboarded') !== undefined;

  useEffect(() => {
    if (!isLoaded) return;
    SplashScreen.hide();
    sync.requestFullSync();
    return subscribeToResume(sync.requestFullSync);
  }, [isLoaded, sync]);

  if (!isLoaded) return null;
  return (
    <OverlayProvider>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </OverlayProvider>
  );
}

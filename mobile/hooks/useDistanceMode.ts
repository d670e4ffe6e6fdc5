import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { getLocationPermission, requestCurrentLocation } from '@/services/device/location';

export type ShopMode = 'distance' | 'region';

/** Starts in Distance mode only if location is already allowed. Choosing it shows the prompt. */
export function useDistanceMode() {
  const [chosenMode, setMode] = useState<ShopMode>();
  const { data: permission } = useQuery({
    queryKey: ['locationPermission'],
    queryFn: getLocationPermission,
  });
  const requestedMode = chosenMode ?? (permission === 'granted' ? 'distance' : 'region');
  const { data: location, isError } = useQuery({
    queryKey: ['location', permission],
    queryFn: requestCurrentLocation,
    enabled: requestedMode === 'distance' && permission !== 'denied',
    // Closing the system prompt refocuses the app, which would show the prompt again.
    refetchOnWindowFocus: permission === 'granted',
    refetchOnMount: permission === 'granted',
    refetchOnReconnect: false,
    subscribed: useIsFocused(),
  });

  const isDenied = permission === 'denied' || location === null;
  const mode = isDenied ? 'region' : requestedMode;
  const isDistanceMode = mode === 'distance';
  return {
    mode,
    setMode,
    isDenied,
    isUnavailable: isDistanceMode && isError,
    location: isDistanceMode ? (location ?? null) : null,
  };
}

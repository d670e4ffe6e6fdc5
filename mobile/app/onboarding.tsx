import { Redirect } from 'expo-router';
import { Onboarding } from '@/components/account/Onboarding';
import { useDeviceSetting } from '@/hooks/useAccount';

export default function OnboardingRoute() {
  return useDeviceSetting('isOnboarded') ? <Redirect href="/" /> : <Onboarding />;
}

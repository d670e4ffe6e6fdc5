import { registerRootComponent } from 'expo';
import { AppRoot } from '@/components/app/AppRoot';
import { nativeAdapters } from '@/services/device/native/native-adapters';

export function PhoneApp() {
  return <AppRoot device={nativeAdapters} />;
}

registerRootComponent(PhoneApp);

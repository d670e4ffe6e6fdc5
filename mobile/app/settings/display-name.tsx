import { Redirect } from 'expo-router';
import { DisplayNameForm } from '@/components/account/DisplayNameForm';
import { useDeviceSetting } from '@/hooks/useAccount';

export default function DisplayNameRoute() {
  const user = useDeviceSetting('user');
  if (user === null) return <Redirect href="/sign-in" />;
  return user && <DisplayNameForm initialName={user.displayName} />;
}

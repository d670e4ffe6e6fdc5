import { act, fireEvent, render, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { routeContext } from '@/components/app/route-context';
import { AppText } from '@/components/ui/AppText';
import { PhoneApp } from '@/index';
import { saveDeviceSettings } from '@/services/store/settings';
import { openMemoryConnection } from '../support/sqlite';
import { addBottle, addTasting, createTestJournal } from '../support/test-journal';

// Only Metro provides require.context.
jest.mock('@/components/app/route-context', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));

// The app starts once for each adapters object, and each test needs a start of its own.
jest.mock('@/services/device/native/native-adapters', () => ({
  get nativeAdapters() {
    return { ...jest.requireActual('@/services/device/native/native-adapters').nativeAdapters };
  },
}));

// Each route file, with text that shows once it has loaded its data.
const ROUTES = {
  '(tabs)/index': '10/10 this month',
  '(tabs)/journal': '試験正宗',
  '(tabs)/explore': 'Distance',
  '(tabs)/community': 'Needs connection',
  '(tabs)/profile': 'Log 3 tastings to see your profile',
  '+not-found': '10/10 this month',
  barcode: 'Barcode number',
  'bottle/edit': 'Purchase date',
  onboarding: '10/10 this month',
  'sake/[id]/edit': 'Brewery',
  'sake/[id]/index': 'Readiness unknown',
  'sake/[id]/shops': 'Distance',
  'sake/new': 'Brewery',
  scan: 'Fit the front label inside the frame',
  'settings/credits': 'Label reader',
  'settings/display-name': 'Display name',
  'settings/index': 'Sign out',
  'sign-in': 'Email address',
  'tasting/[id]': 'Impression',
  'tasting/edit': 'Companions',
  'wish/edit': 'Buy again',
};

const findText = (text) => screen.findByText(text, {}, { timeout: 20_000 });

async function openRoute(routeFile) {
  const connection = await openMemoryConnection();
  const user = { id: 'user', displayName: 'Aiko', email: 'aiko@example.test' };
  const journal = { ...(await createTestJournal({ connection })), owner: user.id };
  const { id: tastingId, sakeId } = await addTasting(journal);
  await addBottle(journal);
  await saveDeviceSettings(journal.database, { user, isOnboarded: true });
  openDatabaseAsync.mockResolvedValue(connection);
  render(<PhoneApp />);
  await findText('Log sake');

  const id = routeFile.startsWith('tasting') ? tastingId : sakeId;
  const path = routeFile.replace(/\(tabs\)\/|\/?index$|\+/g, '').replace('[id]', id);
  await act(async () => router.navigate(`/${path}?sakeId=${sakeId}`));
}

beforeEach(() => {
  jest.useFakeTimers();

  globalThis.fetch = jest.fn().mockRejectedValue(new Error('Offline'));
});

it('lists every route file', () => {
  const routeFiles = routeContext.keys().map((file) => file.slice('./'.length, -'.tsx'.length));
  expect(routeFiles.filter((file) => !file.endsWith('_layout')).sort()).toEqual(
    Object.keys(ROUTES).sort(),
  );
});

it('boots to Onboarding', async () => {
  openDatabaseAsync.mockImplementation(openMemoryConnection);
  render(<PhoneApp />);
  expect(await findText('Continue as guest')).toBeOnTheScreen();
});

it('shows an error screen when the database cannot be opened', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  openDatabaseAsync.mockRejectedValue(new Error('Disk I/O error'));
  render(<PhoneApp />);
  expect(await findText('Your journal couldn’t be opened')).toBeOnTheScreen();
});

it.each(Object.entries(ROUTES))('renders %s', async (routeFile, expectedText) => {
  await openRoute(routeFile);
  expect(await findText(expectedText)).toBeOnTheScreen();
});

it('mounts the map on iOS, but not on Android without a maps key', async () => {
  await openRoute('(tabs)/explore');
  await findText('Distance');
  expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

it('sets the rating through screen-reader actions', async () => {
  await openRoute('tasting/edit');
  await findText('Companions');
  fireEvent(screen.getByLabelText('Rating'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByLabelText('Rating')).toHaveAccessibilityValue({ text: '0.5/5' });
});

it('joins the syllables of Korean words only on Android', () => {
  render(<AppText>사케 기록</AppText>);
  expect(screen.toJSON().children).toEqual([
    Platform.OS === 'android' ? '사\u2060케 기\u2060록' : '사케 기록',
  ]);
});

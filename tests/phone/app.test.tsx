import { readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { act, fireEvent, getMockContext, render, screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { Alert, DeviceEventEmitter, Linking, Platform } from 'react-native';

import { SECOND } from '@/domain/time';
import { mailedAddress, openedLink } from '@/features/auth/services/notes';
import { productionServices } from '@/shared/services/productionServices';
import { startApp } from '@/shared/session/startApp';
import { signOut } from '@/shared/session/signIn';

import { phone, tapOnPhone } from '../support/notificationCentre';
import { loadNativeStyles } from './nativeStyles';

jest.mock('@/global.css', () => ({}));
jest.mock('expo-splash-screen');
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock(
  'expo-notifications',
  () => jest.requireActual('../support/notificationCentre').notificationsLibrary,
);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: {
      scheme: 'upheld',
      version: '2.0.0',
      extra: {
        settings: {
          UPHELD_FIREBASE_PROJECT_ID: 'demo-upheld',
          UPHELD_FIREBASE_API_KEY: 'key',
          UPHELD_FUNCTIONS_URL: 'https://functions.upheld.test',
          UPHELD_WEB_URL: 'https://upheld.test',
          UPHELD_SUPPORT_EMAIL: 'support@upheld.test',
          UPHELD_SIGN_IN_PROVIDERS: 'apple,google',
        },
      },
    },
  },
}));
// Without a size, FlashList draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

const uuid = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const [RUN, SWIM, GROUP, GROUP_RULE, ROUTINE] = [1, 4, 20, 21, 25].map(uuid);
const GROUP_LINK = `/join/${'0'.repeat(32)}`;

/** Each address, and words that it shows on Ann's phone. */
const TOUR: [string, ...(string | RegExp)[]][] = [
  ['/', 'Run 5 km', 'Call the dentist', 'Stretch', 'Practise scales'],
  ['/sign-in-return', 'Run 5 km'],
  ['/feed', 'Cold water'],
  ['/peers', 'Bob Ito', 'Cat Roy'],
  ['/groups', '2 members'],
  ['/activity', /nudged you/],
  ['/commitments/new', 'Requires proof'],
  [`/commitments/${RUN}`, 'Round the lake'],
  [`/commitments/${RUN}/edit`, 'After the first hour only the note can change.'],
  [`/commitments/${RUN}/complete`, 'Take photo'],
  [`/commitments/${SWIM}`, 'Well swum', 'You reacted'],
  ['/focus', 'Finished'],
  ['/groups/new', 'Invite peers'],
  ['/groups/new/rule', 'Due time'],
  [`/groups/${GROUP}`, 'The others'],
  [`/groups/${GROUP}/edit`, '2 of 5 seats'],
  [`/groups/${GROUP}/rules/new`, 'Times a week'],
  [`/groups/${GROUP}/rules/${GROUP_RULE}`, 'Track record'],
  [`/groups/${GROUP}/rules/${GROUP_RULE}/edit`, /^Changes hold from each member/],
  [`/groups/${GROUP}/challenge`, 'No challenge is set'],
  [`/groups/${GROUP}/challenge/new`, 'Set the challenge'],
  [GROUP_LINK, 'Invitation'],
  ['/insights', 'Week by week'],
  ['/invite/ann', 'This is your own invite link'],
  ['/pending', 'Complete “Do the dishes”', 'Delete “Wash the car”'],
  ['/people/bob', '@bob'],
  ['/profile', 'Ann Park'],
  ['/qr', 'https://upheld.test/invite/ann'],
  ['/routines', '1 of 20'],
  ['/routines/new', 'Times a week'],
  [`/routines/${ROUTINE}`, 'Routine'],
  [`/routines/${ROUTINE}/edit`, 'Edit routine'],
  ['/away', 'Last day away'],
  ['/settings', 'Morning reminder'],
  ['/settings/blocked', 'Dan Fox'],
  ['/settings/delete', 'Delete for good'],
  ['/streak', 'Best: 6 days'],
  ['/terms', 'Write to us'],
  ['/privacy', 'Write to us'],
  ['/support', 'Write to us'],
  ['/child-safety', 'Write to us'],
  ['/delete-account', 'Write to us'],
  ['/nowhere', 'Page not found'],
  ['/sign-in', 'Run 5 km'],
  ['/onboarding', 'Run 5 km'],
];

const routes = getMockContext('app');
const wait = () => act(() => jest.advanceTimersByTimeAsync(SECOND));

async function tap(name: string) {
  fireEvent.press(screen.queryByText(name) ?? screen.getByLabelText(name));
  await wait();
}

/** What the first release stores. Later releases must still open it, so the file is never rewritten. */
const STORED = readFileSync(`${__dirname}/storage.v1.jsonl`, 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const FIREBASE_USER = [
  'firebase:authUser:key:[DEFAULT]',
  {
    uid: 'ann',
    emailVerified: true,
    isAnonymous: false,
    stsTokenManager: { refreshToken: 'refresh', accessToken: 'expired', expirationTime: 1 },
  },
];

/** NativeWind warns of a remount in a plain log line. */
function recordComplaints() {
  const complaints: string[] = [];
  for (const level of ['error', 'warn', 'log'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => {
      const text = parts.join(' ');
      if (!text.includes('Could not reach Cloud Firestore backend')) complaints.push(text);
    });
  }
  return complaints;
}

async function goBack() {
  act(() => (Platform.OS === 'android' ? DeviceEventEmitter.emit('hardwareBackPress') : router.back()));
  await wait();
}

async function launchOffline(link: string) {
  jest.mocked(getLinkingURL).mockReturnValue(link);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  jest.useFakeTimers({ now: new Date('2027-03-10T14:00Z') });
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => listener({ isConnected: false }));
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  globalThis.XMLHttpRequest = jest.fn(() => ({ open() {}, setRequestHeader() {}, send() {}, abort() {} }));
  await AsyncStorage.multiSet([...STORED, FIREBASE_USER].map(([key, value]) => [key, JSON.stringify(value)]));
  loadNativeStyles();
  const Root = startApp(productionServices(), routes);
  render(<Root />);
  await screen.findByText('Offline · 12 actions pending');
}

test('the tour leaves out no route', () => {
  const patterns = routes
    .keys()
    .filter((file) => !/_layout|\+not-found/.test(file))
    .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '').replace(/\[\w+\]/g, '[^/]+'));
  expect(patterns.filter((pattern) => !TOUR.some(([path]) => path.match(`^${pattern}/?$`)))).toEqual([]);
});

test('offline, a phone opens what the first release stored, shows every screen and keeps a commitment', async () => {
  const complaints = recordComplaints();
  await launchOffline('https://upheld.test/invite/ann');
  await screen.findByText('This is your own invite link');
  await goBack();
  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'New commitment' })).toHaveStyle({
    minHeight: 52,
    borderRadius: 16,
    backgroundColor: 'rgba(191, 58, 11, 1)',
  });

  for (const [path, ...words] of TOUR) {
    act(() => (router.canDismiss() ? router.replace(path) : router.navigate(path)));
    await wait();
    for (const word of words) await screen.findByText(word);
  }

  await tap('New commitment');
  await tap('Save');
  expect(screen.getByText('Enter a title.')).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Read a chapter');
  await tap('Pick…');
  const alert = jest.spyOn(Alert, 'alert');
  await goBack();
  expect(alert.mock.calls.map(([title]) => title)).toEqual(['Discard changes?']);
  await tap('Save');
  expect([...phone.scheduled.values()].map(({ content }) => content.body)).toContain('Read a chapter');

  await tap('Complete Read a chapter');
  await tap('Add photo or note');
  await tap('Save');
  await screen.findByText(/^A whole week/);
  await tap('Keep going');
  expect(screen.getByLabelText('Streak: 7 days, today counted')).toBeVisible();
  expect(screen.getByText('Offline · 14 actions pending')).toBeVisible();

  act(() => tapOnPhone('/settings'));
  await wait();
  await tap('Dark');
  expect(screen.getByText('Morning reminder')).toHaveStyle({ color: 'rgba(251, 241, 234, 1)' });

  await tap('Timezone');
  fireEvent.changeText(screen.getByLabelText('City, country or offset'), 'tokyo');
  await tap('Tokyo');

  act(() => router.navigate('/focus'));
  await tap('Start');
  expect(screen.getByText('End early')).toBeVisible();

  await mailedAddress.write('ann@upheld.test');
  await act(signOut);
  await screen.findByText('Check your mail');
  expect(phone.scheduled.size).toBe(0);

  act(() => router.navigate(GROUP_LINK));
  await wait();
  await tap('Go to sign-in');
  await screen.findByText('Check your mail');
  expect(await openedLink.read()).toBe(`/(app)${GROUP_LINK}`);

  expect(complaints).toEqual([]);
}, 240_000);

import { act } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { deviceEdges } from '@/lib/runtime/device-edges';

import { fakeGoogle, OTHER_PUB } from '../fakes/google';
import {
  launch,
  onboard,
  phone,
  press,
  pressText,
  pullToRefresh,
  screen,
  textOf,
  totals,
  type,
  wait,
} from './harness';

jest.mock('expo-constants', () => {
  const { CLIENT_ID } = jest.requireActual('../fakes/google-token');
  const actual = jest.requireActual('expo-constants');
  const expoConfig = {
    scheme: 'creator-revenue',
    ios: { bundleIdentifier: 'com.example.creatorrevenue' },
    extra: { googleClientIds: { ios: CLIENT_ID } },
  };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomBytesAsync: async (count) => randomBytes(count),
    digestStringAsync: async (_, text, { encoding }) =>
      createHash('sha256').update(text).digest(encoding),
  };
});

const FIVE_DOLLARS = ['$5.00', '$5.00', '$5.00'];

const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
const addListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
const openedPage = () => openURL.mock.lastCall?.[0] ?? '';

let google: ReturnType<typeof fakeGoogle>;

beforeEach(() => {
  google = fakeGoogle();
  phone.api = google.api;
  openURL.mockClear();
});

/** The system hands a link to the running app. */
async function arrive(url: string) {
  const [, listener] = addListener.mock.lastCall ?? [];
  await act(async () => listener({ url }));
  await wait();
}

async function openForm(sourceType = 'adsPlatform') {
  await onboard();
  await press('tab-sources');
  await press('add-source');
  await press(`type-${sourceType}`);
}

async function leaveForGoogle(sourceType?: string) {
  await openForm(sourceType);
  await type('field-label', 'Blog');
  await press('google-sign-in');
}

test.each(['adNetwork', 'adsPlatform'])(
  'signing in adds %s under its label',
  async (sourceType) => {
    await leaveForGoogle(sourceType);
    expect(screen.getByText(/Finish signing in/)).toBeTruthy();
    await arrive(google.tokens.consent(openedPage()));
    expect(screen.queryByTestId('google-sign-in')).toBeNull();
    expect(screen.getByText('Blog')).toBeTruthy();
    expect(await totals()).toEqual(FIVE_DOLLARS);
  }
);

test('the link finishes a sign-in after the app was killed, and only once', async () => {
  await leaveForGoogle();
  const link = google.tokens.consent(openedPage());
  await launch(link);
  expect(screen).toHavePathname('/sources');
  expect(screen.getByText('Blog')).toBeTruthy();

  await launch(link);
  expect(screen).toHavePathname('/sources');
  expect(textOf('toast')).toMatch(/already used/);
  expect(await totals()).toEqual(FIVE_DOLLARS);
});

test('a failure after a cold start is shown, and a second try keeps the label', async () => {
  await leaveForGoogle();
  await launch(google.tokens.consent(openedPage(), { scopes: ['openid'] }));
  expect(textOf('google-error')).toMatch(/tick its box/);
  await press('google-sign-in');
  await arrive(google.tokens.consent(openedPage()));
  expect(screen).toHavePathname('/sources');
  expect(screen.getByText('Blog')).toBeTruthy();
});

test('a refusal is shown in the form, which keeps what was typed', async () => {
  await leaveForGoogle();
  await arrive(google.tokens.refuse(openedPage()));
  expect(textOf('google-error')).toBe(
    'Google did not give access to AdSense, so nothing was saved.'
  );
  expect(screen.getByTestId('field-label').props.value).toBe('Blog');
});

test('coming back with no link offers another try, and Cancel empties the keychain', async () => {
  await leaveForGoogle();
  await pressText('Open Google again');
  expect(openURL).toHaveBeenCalledTimes(2);
  await press('google-cancel');
  expect(screen.getByText('Sign in with Google')).toBeTruthy();
  expect(phone.keychain.size).toBe(0);
});

test('several accounts are offered by name', async () => {
  google.accounts.adsPlatform.push({
    id: OTHER_PUB,
    name: 'Recipes',
    days: { '2027-01-06': '9.00' },
  });
  await leaveForGoogle();
  await arrive(google.tokens.consent(openedPage()));
  await pressText('Recipes');
  expect(await totals()).toEqual(['$9.00', '$9.00', '$9.00']);
});

test('“Sign in again” mends a source whose grant was revoked', async () => {
  await leaveForGoogle();
  await arrive(google.tokens.consent(openedPage()));
  google.tokens.revoke('owner');
  await press('tab-dashboard');
  await pullToRefresh();
  await press('tab-sources');
  await pressText('Blog');
  expect(textOf('source-error')).toMatch(/^Sign in again/);

  await press('source-cure');
  await press('google-sign-in');
  await arrive(google.tokens.consent(openedPage()));
  expect(screen.queryByTestId('google-sign-in')).toBeNull();
  expect(screen.queryByTestId('source-error')).toBeNull();
});

test('with no client id, and on the web, the form says why it cannot sign in', async () => {
  const client = jest.replaceProperty(deviceEdges, 'google', null);
  await openForm();
  client.restore();
  expect(textOf('google-obstacle')).toMatch(/not set up in this build/);
  await press('google-sign-in');
  expect(openURL).not.toHaveBeenCalled();

  const platform = jest.replaceProperty(Platform, 'OS', 'web');
  await type('field-label', 'Blog');
  platform.restore();
  expect(textOf('google-obstacle')).toMatch(/Use the phone app or the probe/);
});

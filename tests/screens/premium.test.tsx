import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from 'expo-router/testing-library';

import { billing } from '@/lib/runtime/app-billing';

import { kill, launch, onboard, press, screen, textOf, wait } from './harness';

beforeEach(() => {
  kill();
  billing.force('purchased');
  billing.setOwned(false);
});

async function openPaywall() {
  await onboard();
  await press('remove-ads');
}

test('check 8: buying closes the paywall, and the banner is gone', async () => {
  await onboard();
  expect(textOf('ad-banner')).toContain('non-personalised');
  await press('tab-settings');
  await press('upgrade');
  expect(textOf('buy')).toBe('Buy for $9.99');
  expect(screen.getByText(/nothing is charged/)).toBeOnTheScreen();
  await press('buy');
  expect(screen).toHavePathname('/settings');
  expect(textOf('premium-status')).toContain('Active');
  await press('tab-dashboard');
  expect(screen.queryByTestId('ad-banner')).toBeNull();
});

test('check 9: after a reinstall, Restore purchases brings premium back', async () => {
  await openPaywall();
  await press('buy');
  kill();
  await AsyncStorage.clear();
  // Otherwise the check at launch would already restore it.
  billing.force('unreachable');
  await onboard();
  expect(screen.getByTestId('ad-banner')).toBeOnTheScreen();
  await press('tab-settings');
  await press('restore');
  expect(screen.queryByTestId('premium-status')).toBeNull();

  billing.force('purchased');
  await press('restore');
  expect(textOf('premium-status')).toContain('Active');
});

test.each([
  ['cancelled', /cancelled/],
  ['failed', /failed/],
  ['pending', /pending/],
  ['unreachable', /cannot be reached/],
])('a %s purchase leaves the paywall open, with a message', async (outcome, message) => {
  await openPaywall();
  billing.force(outcome);
  await press('buy');
  expect(textOf('paywall-message')).toMatch(message);
  await launch();
  expect(screen.getByTestId('ad-banner')).toBeOnTheScreen();
});

test('restoring with nothing bought says so, and a later approval unlocks', async () => {
  await openPaywall();
  await press('paywall-restore');
  expect(textOf('paywall-message')).toMatch(/no purchase to restore/);
  await act(async () => billing.setOwned(true));
  await wait();
  expect(screen).toHavePathname('/');
  expect(screen.queryByTestId('ad-banner')).toBeNull();
});

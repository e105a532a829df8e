import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, RefreshControl } from 'react-native';

import { phone, resetPhone } from './device';

export { phone, screen };

export const NOW = '2027-01-06T12:00:00Z';

let app;

beforeEach(async () => {
  resetPhone();
  AppState.currentState = 'active';
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: new Date(NOW) });
  app = undefined;
});

/** Lets the clock run, and everything that waits for it. */
export async function wait(milliseconds = 50) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Ends the app's process. What is in storage and the keychain stays. */
export function kill() {
  app?.unmount();
  app = undefined;
  jest.requireMock('@/lib/runtime/app-runtime').endProcess();
}

export async function launch(initialUrl = '/') {
  kill();
  const now = Date.now();
  app = renderRouter('./app', { initialUrl });
  // renderRouter installs its own fake timers.
  jest.setSystemTime(now);
  // Storage opens, the figures are painted, and then the app wakes.
  for (let step = 0; step < 3; step += 1) await wait();
}

export async function press(testID: string) {
  fireEvent.press(screen.getByTestId(testID));
  await wait();
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(screen.getByText(text));
  await wait();
}

export async function type(testID: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await wait();
}

export async function pullToRefresh() {
  const [control] = screen.UNSAFE_getAllByType(RefreshControl);
  await act(async () => control.props.onRefresh());
  await wait();
}

export async function setOnline(isOnline: boolean) {
  phone.isOnline = isOnline;
  await act(async () => phone.networkListeners.forEach((listener) => listener()));
  await wait();
}

const appStateListeners = new Set<(state: string) => void>();

jest.spyOn(AppState, 'addEventListener').mockImplementation((event, listener) => {
  if (event === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export async function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
  await wait();
}

/** A first launch, through onboarding to the empty Dashboard. */
export async function onboard() {
  await launch();
  await press('onboarding-continue');
  if (phone.edges.trackingAuthority === null) await press('tracking-deny');
  else if (phone.trackingStatus === 'undetermined') await press('onboarding-continue');
}

/** Fills in Add source and presses Test connection. */
export async function addSource(
  sourceType: string,
  fields: { secret?: string; account?: string; label?: string }
) {
  await press('tab-sources');
  await press('add-source');
  await press(`type-${sourceType}`);
  for (const [name, text] of Object.entries(fields)) await type(`field-${name}`, text);
  await press('test-connection');
}

/** The text of one element, whatever it is made of. */
export function textOf(testID: string): string {
  const flatten = (node) => (typeof node === 'string' ? node : node.children.map(flatten).join(''));
  return flatten(screen.getByTestId(testID));
}

/** Goes to the Dashboard and reads Today, This month and Last 28 days. */
export async function totals() {
  await press('tab-dashboard');
  return ['today', 'month', '28d'].map((name) => textOf(`total-${name}`));
}

export async function storedText() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.flat().join('\n');
}

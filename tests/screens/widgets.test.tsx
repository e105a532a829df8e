import { AppRegistry, Platform } from 'react-native';

import { PALETTES } from '@/lib/theme/tokens';

import { buy, lastPublished, openFromSettings, startEntry } from './glance';
import { kill, onboard, press, screen, textOf } from './harness';
import { SHOP_TOTALS, startWithShop } from './shop';

const mockLauncher = { placed: [], drawn: {} };

jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (name) => mockLauncher.placed.filter((it) => it.widgetName === name),
    drawWidgetById: (trees, name) => (mockLauncher.drawn[name] = trees),
  },
}));

const placed = (widgetName) => ({ widgetName, widgetId: 1, width: 320, height: 320 });
const textsOf = ({ props, children }) => [props.text ?? [], ...children.map(textsOf)].flat();

/** Runs the headless task as Android does, and returns the light and dark pictures. */
async function updateOnAndroid(name) {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  jest.requireActual('@/lib/runtime/app-snapshot-widgets.android').registerWidgets();
  await register.mock.lastCall[1]()({ ...placed(name), widgetAction: 'WIDGET_UPDATE' });
  return mockLauncher.drawn[name];
}

const readOnAndroid = async (name) => textsOf((await updateOnAndroid(name)).light);

test('acceptance 8: the large widget shows Premium until it is bought, and then data', async () => {
  await startWithShop();
  startEntry();
  await press('tab-dashboard');
  expect(screen.getByTestId('ad-banner')).toBeTruthy();
  await openFromSettings('widgets');
  expect(textOf('widget-small-today')).toBe('$19.99');
  for (const kind of ['medium', 'large', 'inline', 'rectangular']) {
    expect(textOf(`widget-${kind}`)).toMatch(/^Premium[^$]*$/);
  }
  expect(await readOnAndroid('RevenueSmall')).toEqual(['Wed, Jan 6', '$19.99', 'Updated 12:00']);
  expect(await readOnAndroid('RevenueMedium')).toEqual(['Premium', 'Unlock in the app']);
  expect(await readOnAndroid('RevenueLarge')).toEqual(['Premium', 'Unlock in the app']);

  await buy();
  const large = ['today', 'month', 'last28'].map((it) => textOf(`widget-large-${it}`));
  expect(large).toEqual(SHOP_TOTALS);
  expect(textOf('widget-inline')).toBe('Today $19.99');
  expect((await lastPublished()).widgets).toMatchObject({ premium: true, monthMinor: 5399 });
  expect(await readOnAndroid('RevenueLarge')).toEqual([
    ...['Wed, Jan 6', '$19.99', 'Jan 1 – Jan 6', '$53.99', '28 days to Jan 6', '$153.99'],
    ...['MRR', '—', 'Updated 12:00'],
  ]);
  await press('back');
  await press('tab-dashboard');
  expect(screen.queryByTestId('ad-banner')).toBeNull();
});

test('with no sources the small widget says so, and sample data is labelled', async () => {
  await onboard();
  expect(await readOnAndroid('RevenueSmall')).toEqual(['No sources yet', 'Add one in the app']);
  await press('sample-data');
  await openFromSettings('widgets');
  expect(textOf('widget-small')).toContain('Sample data');
  expect(await readOnAndroid('RevenueSmall')).toContain('Sample data');
});

test("Android's gallery has the words of its widget, and the iPhone's has its own", async () => {
  await startWithShop();
  await openFromSettings('widgets');
  await buy();
  expect(textOf('widget-large')).toContain('No subscription source');
  await press('back');
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  await press('open-widgets');
  const preview = textOf('widget-large');
  system.restore();
  const drawn = await readOnAndroid('RevenueLarge');
  expect(preview.replace(/\s/g, '')).toBe(drawn.join('').replace(/\s/g, ''));
});

test('an Android widget rolls over with the app closed and no sync', async () => {
  await startWithShop();
  kill();
  jest.setSystemTime(new Date('2027-01-07T00:10:00Z'));
  expect(await readOnAndroid('RevenueSmall')).toEqual([
    ...['Thu, Jan 7', '—', 'Not synced yet', 'Old · Jan 6, 12:00'],
  ]);
});

test('an Android widget has both themes, is spoken, and opens the Dashboard', async () => {
  await startWithShop();
  const pictures = await updateOnAndroid('RevenueSmall');
  for (const scheme of ['light', 'dark']) {
    expect(pictures[scheme].props).toMatchObject({
      backgroundColor: PALETTES[scheme].raised,
      accessibilityLabel: 'Wed, Jan 6: $19.99. Updated 12:00',
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'creator-revenue:///' },
    });
  }
});

test('a publish on Android redraws the widgets that are placed', async () => {
  await startWithShop();
  Object.assign(mockLauncher, { placed: [placed('RevenueSmall')], drawn: {} });
  const { publisher } = jest.requireMock('@/lib/runtime/app-snapshot');
  await jest.requireActual('@/lib/snapshot/deliver.android').deliver(await publisher.read());
  expect(Object.keys(mockLauncher.drawn)).toEqual(['RevenueSmall']);
  expect(textsOf(mockLauncher.drawn.RevenueSmall.dark)).toContain('$19.99');
});

import { screen } from '@testing-library/react-native';
import { Dimensions, Image, View } from 'react-native';

import { storage } from '../../device/storage.device';
import { installFixtureData, mockPickedDocument, readFixtureText } from './support/fixtureData';
import { launchApp, pressControls, resetPhone } from './support/launchApp';

const DAY_CONTROLS = [/January 4, 1 cup$/];
const RECORD_CONTROLS = [...DAY_CONTROLS, /^ハウスブレンド,/];

/** `controls` lead from Home to the route, and `text` shows once its content has loaded. */
const VISITS = [
  { routeName: 'Tabs', controls: [], text: 'Stats' },
  { routeName: 'Home', controls: [], text: 'January 2027' },
  { routeName: 'Stats', controls: ['Stats', 'Month'], text: 'Top drinks' },
  { routeName: 'Settings', controls: ['Settings', 'Delete all data'], text: /3 records/ },
  { routeName: 'Day', controls: DAY_CONTROLS, text: 'ハウスブレンド' },
  { routeName: 'Record', controls: RECORD_CONTROLS, text: 'Decorate' },
  { routeName: 'Decorator', controls: [...RECORD_CONTROLS, 'Decorate'], text: 'Drinks' },
  {
    routeName: 'ShareCard',
    controls: [...RECORD_CONTROLS, 'Share card', 'Mint', 'Roast', 'Receipt'],
    text: '¥480',
  },
  { routeName: 'Caffeine', controls: [/^At bedtime/], text: 'Right now' },
  { routeName: 'History', controls: ['History', 'Photos'], text: 'January 2027' },
  { routeName: 'Goal', controls: ['Settings', /^Daily caffeine goal/], text: 'Save' },
  { routeName: 'Bedtime', controls: ['Settings', /^Bedtime/], text: 'Save' },
  { routeName: 'Budget', controls: ['Settings', /^Monthly budget/, 'Currency, USD'], text: 'US dollar' },
  { routeName: 'CupSize', controls: ['Settings', /^Default cup size/], text: 'Save' },
  { routeName: 'VolumeUnit', controls: ['Settings', /^Size unit/], text: 'fl oz' },
  { routeName: 'Currency', controls: ['Settings', /^Currency/], text: 'US dollar' },
  { routeName: 'WeekStart', controls: ['Settings', /^First day of the week/], text: 'Saturday' },
  { routeName: 'Presets', controls: ['Settings', 'Coffee Presets', 'Reorder'], text: 'Espresso' },
  { routeName: 'PresetEditor', controls: ['Settings', 'Coffee Presets', /^Espresso,/], text: 'Save' },
  { routeName: 'Appearance', controls: ['Settings', /^Appearance/], text: 'Dark' },
  { routeName: 'Language', controls: ['Settings', /^Language/, 'Русский'], text: 'Язык' },
  { routeName: 'Privacy', controls: ['Settings', 'Privacy'], text: 'Privacy' },
  { routeName: 'Export', controls: ['Settings', /^Export JSON/], text: '2 photos' },
  { routeName: 'Import', controls: ['Settings', 'Import JSON'], text: 'Conflicts' },
  { routeName: 'UnreadableData', controls: ['Settings', 'Unreadable data'], text: /January 5, 2027/ },
];

function listScreenProps() {
  return screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation).map(({ props }) => props);
}

const logError = jest.spyOn(console, 'error');
const logWarning = jest.spyOn(console, 'warn');

beforeEach(async () => {
  resetPhone();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  await installFixtureData();
  storage.set('0/day/2027-01-05', 'not JSON');
  mockPickedDocument('json', readFixtureText('backup.json'));
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(1200, 1600));
  // FlashList renders no items until it has measured itself.
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_view, onSuccess) => onSuccess(0, 0, 390, 200));
  logError.mockClear();
  logWarning.mockClear();
});

test.each(VISITS)(
  '$routeName mounts without an error or a warning',
  async ({ routeName, controls, text }) => {
    await launchApp();

    await pressControls(...controls);

    expect(await screen.findByText(text)).toBeOnTheScreen();
    const focusedScreens = listScreenProps().filter(({ navigation }) => navigation.isFocused());
    expect(focusedScreens.map(({ route }) => route.name)).toContain(routeName);
    expect(logError).not.toHaveBeenCalled();
    expect(logWarning).not.toHaveBeenCalled();
  },
);

test('visits every registered route', async () => {
  await launchApp();

  const registeredNames = listScreenProps().flatMap(({ navigation }) => navigation.getState().routeNames);

  expect(new Set(VISITS.map(({ routeName }) => routeName))).toEqual(new Set(registeredNames));
});

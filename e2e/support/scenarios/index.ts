import { test as base } from '..';
import { visitBackup, visitCsvAndDeletion, visitUnreadableData } from './data.scenarios';
import { visitHistory, visitStats } from './insights.scenarios';
import { visitDay, visitEmptyScreens, visitPhotoScreens, visitRecordForm } from './logging.scenarios';
import { ScenarioDriver, type StateVisitor } from './scenarioDriver';
import { visitPresets, visitSettings } from './settings.scenarios';

type Scenario = (driver: ScenarioDriver) => Promise<void>;
type RunScenario = (scenario: Scenario, visitor: StateVisitor) => Promise<void>;

/** Together these reach every screen and dialog. A state added here gets every check that uses them. */
export const SCENARIOS = {
  'empty screens': visitEmptyScreens,
  'record form': visitRecordForm,
  'Home and day': visitDay,
  'photo and share card': visitPhotoScreens,
  Stats: visitStats,
  History: visitHistory,
  settings: visitSettings,
  presets: visitPresets,
  backup: visitBackup,
  'CSV and deletion': visitCsvAndDeletion,
  'unreadable data': visitUnreadableData,
} satisfies Record<string, Scenario>;

/** `runScenario` runs in the language of the `locale` option. */
export const test = base.extend<{ runScenario: RunScenario }>({
  runScenario: async ({ app, page, locale }, runTest, testInfo) => {
    testInfo.slow();
    await runTest((scenario, visitor) => scenario(new ScenarioDriver(app, page, locale ?? 'en-US', visitor)));
  },
});

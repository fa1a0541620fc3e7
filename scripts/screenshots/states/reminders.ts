import type { Page } from '@playwright/test';
import type { FakeNotifications } from '../../../dev/fakes/createFakeNotifications';
import { SCENARIOS, type Scenario, type ScenarioName } from '../../../dev/scenarios/scenarios';
import type { Reminder } from '../../../src/domain/records/reminder';
import { openTab, pressButtons } from '../../browser/openPreview';
import type { ScreenState } from '../ScreenState';

const SAMPLE_REMINDERS: Omit<Reminder, 'id' | 'updatedAt'>[] = [
  { kind: 'weighIn', schedule: { type: 'daily' }, time: '07:15', enabled: true },
  { kind: 'weighIn', schedule: { type: 'weekly', weekday: 3 }, time: '10:30', enabled: false },
  { kind: 'shot', schedule: { type: 'doseInterval' }, time: '20:00', enabled: true },
  { kind: 'taper', schedule: { type: 'daily' }, time: '22:00', enabled: true },
];

function addReminders(scenarioName: ScenarioName): Scenario {
  return (context) => ({
    ...SCENARIOS[scenarioName](context),
    reminders: SAMPLE_REMINDERS.map((reminder) => ({
      ...reminder,
      id: context.createId(),
      updatedAt: context.now,
    })),
  });
}

async function openSettings(
  page: Page,
  changes: Partial<FakeNotifications['state']>,
): Promise<void> {
  await page.evaluate((state) => {
    Object.assign(window.previewServices.notifications.state, state);
    window.previewServices.appLifecycle.emitForeground();
  }, changes);
  await openTab(page, 'Settings');
}

function defineListState(
  name: string,
  scenario: ScreenState['scenario'],
  changes: Partial<FakeNotifications['state']> = {},
): ScreenState {
  return {
    name,
    scenario,
    reachState: async (page) => {
      await openSettings(page, { permission: 'granted', ...changes });
      await pressButtons(page, /^Reminders/);
    },
  };
}

function defineEditorState(
  name: string,
  scenario: ScenarioName,
  ...radioNames: string[]
): ScreenState {
  return {
    name,
    scenario,
    reachState: async (page) => {
      await openTab(page, 'Settings', /^Reminders/, 'Add reminder');
      for (const radioName of radioNames) {
        await page.getByRole('radio', { name: radioName, exact: true }).click();
      }
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  {
    name: 'settings-banner',
    scenario: addReminders('glp1'),
    reachState: (page) => openSettings(page, { permission: 'denied' }),
  },
  defineListState('empty', 'empty'),
  defineListState('list', addReminders('taper')),
  defineListState('denied', addReminders('off-glp1'), { permission: 'denied' }),
  defineListState('scheduling-failure', addReminders('glp1'), { isSchedulingFailing: true }),
  defineEditorState('editor-weekly', 'empty', 'Weekly', 'Wednesday'),
  defineEditorState('editor-shot', 'taper', 'Shot'),
  defineEditorState('editor-taper', 'glp1', 'Taper', 'Weekly'),
  {
    name: 'deletion',
    scenario: addReminders('taper'),
    reachState: (page) => openTab(page, 'Settings', /^Reminders/, /^Shot,/, 'Delete reminder'),
  },
];

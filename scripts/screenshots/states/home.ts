import { SCENARIOS } from '../../../dev/scenarios/scenarios';
import { pressButtons } from '../../browser/openPreview';
import { buildCrowdedScenario, buildSingleWeighInScenario } from '../sampleJournals';
import type { ScreenState } from '../ScreenState';

export const SCREEN_STATES: ScreenState[] = [
  { name: 'empty', scenario: 'empty' },
  { name: 'empty-glp1', scenario: () => ({ profile: { glp1Mode: true } }) },
  { name: 'photo', scenario: 'glp1' },
  { name: 'single', scenario: buildSingleWeighInScenario },
  { name: 'weekly', scenario: 'weekly' },
  { name: 'taper', scenario: 'taper' },
  { name: 'off-glp1', scenario: 'off-glp1' },
  { name: 'plateau', scenario: 'plateau' },
  { name: 'rapid-loss', scenario: 'rapid-loss' },
  { name: 'crowded', scenario: buildCrowdedScenario, height: 1400 },
  {
    name: 'goal-reached',
    scenario: (context) => ({ ...SCENARIOS.plateau(context), profile: { goalKg: 80.5 } }),
  },
  {
    name: 'maintenance',
    scenario: (context) => ({
      ...SCENARIOS.plateau(context),
      profile: { goalKg: 79.5, goalMode: 'maintain' },
    }),
  },
  {
    name: 'saved',
    scenario: 'glp1',
    reachState: async (page) => {
      // A stopped clock keeps the confirmation on screen for every variant.
      await page.evaluate('window.previewServices.clock.advanceTime = () => undefined');
      await pressButtons(page, 'Add weigh-in', 'Save');
      await page.getByText('Weigh-in saved').waitFor();
    },
  },
];

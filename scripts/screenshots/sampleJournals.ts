import { buildGlp1Scenario } from '../../dev/scenarios/buildGlp1Scenario';
import type { JournalSeed } from '../../dev/scenarios/completeJournal';
import { attachPhotos, generateWeighIns } from '../../dev/scenarios/generateWeighIns';
import type { ScenarioContext } from '../../dev/scenarios/scenarioContext';
import { BUILT_IN_TAGS } from '../../src/domain/tags/builtInTags';

export const LONG_TEXT =
  'Some weeks the number did nothing at all and I still felt different: lighter on the stairs, ' +
  'less interested in the cupboard at ten at night, and more patient with myself than I have ' +
  'been in years. I want to remember that the slow weeks counted too.';

export function buildSingleWeighInScenario(context: ScenarioContext): JournalSeed {
  return { weighIns: generateWeighIns(context, { daysAgo: [0], getWeightKg: () => 90.7 }) };
}

/** The showcase in stones, with long titles and notes, and many tags and photos. */
export function buildCrowdedScenario(context: ScenarioContext): JournalSeed {
  const { weighIns = [], chapters = [], profile, ...records } = buildGlp1Scenario(context);
  const tagIds = BUILT_IN_TAGS.filter((_, index) => index % 4 === 2).map(({ id }) => id);
  return {
    ...records,
    profile: { ...profile, unit: 'st' },
    chapters: chapters.map((chapter) => ({
      ...chapter,
      title: 'The winter I finally stopped negotiating with the biscuits',
      reflection: LONG_TEXT,
    })),
    weighIns: weighIns.map((weighIn) =>
      weighIn === weighIns.at(-1)
        ? {
            ...attachPhotos(weighIn, ['progress-8', 'meal', 'dusk', 'beach']),
            weightKg: 87.9,
            note: LONG_TEXT,
            tagIds,
          }
        : weighIn,
    ),
  };
}

import type { Timestamp } from '../../src/domain/dates/timestamp';
import type { Journal } from '../../src/domain/records/journal';
import { convertToKg, getDecimalUnit, roundToDisplayedValue } from '../../src/domain/weight/units';
import { buildGlp1Scenario } from './buildGlp1Scenario';
import { completeJournal, type JournalSeed } from './completeJournal';
import {
  generateInjections,
  generateSideEffectLogs,
  generateTaperCheckIns,
} from './generateMedicationRecords';
import { addJournalDetails, generateWeighIns } from './generateWeighIns';
import { createScenarioContext, listDaysAgo, type ScenarioContext } from './scenarioContext';

const TEN_YEARS_DAY_COUNT = 3650;

export type Scenario = (context: ScenarioContext) => JournalSeed;

/** Three steps of 28 days each. A negative `stopDaysAgo` is in the future. */
function buildTaperScenario(context: ScenarioContext, stopDaysAgo: number): JournalSeed {
  const startDaysAgo = stopDaysAgo + 84;
  const getDoseMg = (daysAgo: number): number =>
    7.5 - 2.5 * Math.max(Math.floor((startDaysAgo - daysAgo) / 28), 0);
  const buildStep = (daysAgo: number): Journal['taperPlans'][number]['steps'][0] => ({
    doseMg: getDoseMg(daysAgo),
    startDate: context.getDate(daysAgo),
    intervalDays: 7,
  });

  return {
    profile: {
      unit: 'lb',
      glp1Mode: true,
      goalKg: 77.11,
      lastBackupAt: context.getTimestamp(3, '18:00'),
    },
    weighIns: generateWeighIns(context, {
      daysAgo: listDaysAgo(startDaysAgo + 280),
      getWeightKg: (daysAgo) => 77.8 + 24 * (daysAgo / (startDaysAgo + 280)) ** 1.7,
      noiseKg: 0.35,
    }),
    injections: generateInjections(context, {
      daysAgo: listDaysAgo(startDaysAgo + 280, Math.max(stopDaysAgo + 1, 0), 7),
      drug: 'Zepbound',
      getDoseMg,
    }),
    taperPlans: [
      {
        id: context.createId(),
        drug: 'Zepbound',
        steps: [
          buildStep(startDaysAgo),
          buildStep(startDaysAgo - 28),
          buildStep(startDaysAgo - 56),
        ],
        stopDate: context.getDate(stopDaysAgo),
        createdAt: context.getTimestamp(startDaysAgo, '09:00'),
        updatedAt: context.getTimestamp(startDaysAgo, '09:00'),
      },
    ],
    taperCheckIns: generateTaperCheckIns(context, listDaysAgo(startDaysAgo, 1)),
  };
}

/** The benchmark journals: `weighInsPerDay` weigh-ins and one injection on each of `dayCount` days. */
function buildDailyScenario(
  context: ScenarioContext,
  dayCount: number,
  weighInsPerDay = 1,
): JournalSeed {
  const daysAgo = listDaysAgo(dayCount - 1);
  const injections = generateInjections(context, {
    daysAgo,
    drug: 'Saxenda',
    getDoseMg: (dayOffset) => (Math.floor(dayOffset / 200) % 2 === 0 ? 3 : 2.4),
  });
  const weighIns = generateWeighIns(context, {
    daysAgo: daysAgo.flatMap((dayOffset) => Array<number>(weighInsPerDay).fill(dayOffset)),
    getWeightKg: (dayOffset) => 84 + dayOffset / 200 + 4 * Math.sin(dayOffset / 150),
  });
  return {
    profile: {
      glp1Mode: true,
      doseIntervalDays: 1,
      goalKg: 78,
      lastBackupAt: context.getTimestamp(3, '18:00'),
    },
    weighIns: addJournalDetails(context, weighIns).map((weighIn, index) => ({
      ...weighIn,
      measuredAt: weighIn.measuredAt.replace('T07:12', `T07:0${index % weighInsPerDay}`),
    })),
    injections,
    sideEffectLogs: generateSideEffectLogs(
      context,
      injections.filter((_, index) => index % 7 === 0),
    ),
  };
}

export const SCENARIOS = {
  empty: () => ({}),
  glp1: buildGlp1Scenario,
  taper: (context) => buildTaperScenario(context, -47),
  'off-glp1': (context) => buildTaperScenario(context, 23),
  plateau: (context) => ({
    profile: { goalKg: 74 },
    weighIns: generateWeighIns(context, {
      daysAgo: listDaysAgo(28),
      getWeightKg: (daysAgo) => 80 + Math.max(daysAgo - 20, 0) * 0.15,
      noiseKg: 0.14,
    }),
  }),
  'rapid-loss': (context) => ({
    profile: { goalKg: 85 },
    weighIns: generateWeighIns(context, {
      daysAgo: listDaysAgo(27),
      getWeightKg: (daysAgo) => 97.5 + daysAgo * 0.2,
      noiseKg: 0.2,
    }),
  }),
  weekly: (context) => ({
    profile: { unit: 'st', goalKg: 76.2 },
    weighIns: generateWeighIns(context, {
      daysAgo: listDaysAgo(184, 2, 7),
      getWeightKg: (daysAgo) => 86.5 + daysAgo * 0.055,
      noiseKg: 0.3,
    }),
  }),
  'one-month': (context) => buildDailyScenario(context, 30),
  'ten-years': (context) => buildDailyScenario(context, TEN_YEARS_DAY_COUNT),
  'ten-years-dense': (context) => buildDailyScenario(context, TEN_YEARS_DAY_COUNT, 10),
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}

/** Rounds each weight to a value that can be typed in the profile's unit. */
export function buildScenarioJournal(scenario: Scenario, now: Timestamp): Journal {
  const context = createScenarioContext(now);
  const seed = scenario(context);
  const unit = getDecimalUnit(seed.profile?.unit ?? 'kg');
  const weighIns = (seed.weighIns ?? []).map((weighIn) => ({
    ...weighIn,
    weightKg: convertToKg(roundToDisplayedValue(weighIn.weightKg, unit), unit),
  }));
  return completeJournal({ ...seed, weighIns }, context);
}

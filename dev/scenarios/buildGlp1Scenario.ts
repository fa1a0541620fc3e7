import type { Chapter } from '../../src/domain/records/chapter';
import { getWeighInDay } from '../../src/domain/records/weighIn';
import { generateInjections, generateSideEffectLogs } from './generateMedicationRecords';
import { addJournalDetails, attachPhotos, generateWeighIns } from './generateWeighIns';
import type { JournalSeed } from './completeJournal';
import { listDaysAgo, type ScenarioContext } from './scenarioContext';

const DAY_COUNT = 249;

const CHAPTER_OUTLINES = [
  {
    daysAgo: DAY_COUNT,
    title: 'The first shot',
    imageNames: ['progress-1'],
    reflection: 'Nervous, hopeful, and a little embarrassed to take the photo. Glad I did.',
  },
  {
    daysAgo: 221,
    title: 'The noise goes quiet',
    imageNames: ['meal'],
    reflection: 'I forgot about lunch. I didn’t know a head could be this quiet.',
  },
  {
    daysAgo: 191,
    title: 'A summer of evening walks',
    imageNames: ['beach'],
    reflection: 'Went in the sea for the first time in six years.',
  },
  {
    daysAgo: 129,
    title: 'The stairs got easy',
    imageNames: ['trail'],
    reflection: 'Carried the groceries up three floors and only noticed at the door.',
  },
  { daysAgo: 99, title: 'Learning to lift', imageNames: ['progress-5'], reflection: '' },
  {
    daysAgo: 68,
    title: 'Slow and steady',
    imageNames: ['meal'],
    reflection: 'The scale slowed down. My old coat fits anyway.',
  },
  {
    daysAgo: 38,
    title: 'A quieter holiday',
    imageNames: ['dusk'],
    reflection: 'First holiday in years when I thought more about the people than the table.',
  },
  { daysAgo: 7, title: 'Finding my pace', imageNames: ['progress-7'], reflection: '' },
];

function buildChapters(context: ScenarioContext): Chapter[] {
  return CHAPTER_OUTLINES.map(({ daysAgo, title, reflection }, index) => {
    const nextOutline = CHAPTER_OUTLINES[index + 1];
    return {
      id: context.createId(),
      title,
      startDate: context.getDate(daysAgo),
      endDate: nextOutline && context.getDate(nextOutline.daysAgo + 1),
      reflection,
      isAutomatic: false,
      updatedAt: context.getTimestamp(daysAgo, '21:00'),
    };
  });
}

function getWeightKg(daysAgo: number): number {
  const remainingFraction = daysAgo / DAY_COUNT;
  return 85 + 15 * remainingFraction + 2.5 * remainingFraction ** 3 + 0.3 * Math.sin(daysAgo / 16);
}

function getDoseMg(daysAgo: number): number {
  if (daysAgo > 195) {
    return 2.5;
  }
  return daysAgo > 51 ? 5 : 7.5;
}

/** The showcase: eight months with named chapters, photos, rising doses and side effects. */
export function buildGlp1Scenario(context: ScenarioContext): JournalSeed {
  const outlinesByDaysAgo = new Map(CHAPTER_OUTLINES.map((outline) => [outline.daysAgo, outline]));
  const daysAgo = listDaysAgo(DAY_COUNT).filter(
    (dayOffset) => dayOffset < 3 || outlinesByDaysAgo.has(dayOffset) || context.getRandom() < 0.82,
  );
  const weighIns = addJournalDetails(
    context,
    generateWeighIns(context, { daysAgo, getWeightKg }),
  ).map((weighIn) => {
    const outline = outlinesByDaysAgo.get(context.today - getWeighInDay(weighIn));
    return outline ? attachPhotos(weighIn, outline.imageNames) : weighIn;
  });
  const injections = generateInjections(context, {
    daysAgo: listDaysAgo(247, 2, 7),
    drug: 'Zepbound',
    getDoseMg,
  });

  return {
    profile: {
      unit: 'lb',
      glp1Mode: true,
      goalKg: 77.11,
      heightCm: 170.18,
      createdAt: context.getTimestamp(DAY_COUNT, '07:00'),
      lastBackupAt: context.getTimestamp(3, '18:00'),
    },
    weighIns,
    chapters: buildChapters(context),
    injections,
    sideEffectLogs: generateSideEffectLogs(context, injections),
    heartRateSamples: listDaysAgo(DAY_COUNT).map((dayOffset) => ({
      id: context.getDate(dayOffset),
      date: context.getDate(dayOffset),
      bpm: Math.round(64 + dayOffset / 30 + context.getRandom() * 4),
      updatedAt: context.now,
    })),
  };
}

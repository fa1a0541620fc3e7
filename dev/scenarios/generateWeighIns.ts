import { toEpochMs } from '../../src/domain/dates/timestamp';
import { roundToDecimals } from '../../src/domain/math';
import type { WeighIn } from '../../src/domain/records/weighIn';
import { createFakePhoto } from '../fakes/createFakePhotoLibrary';
import type { ScenarioContext } from './scenarioContext';

const PROGRESS_IMAGE_COUNT = 8;
const SCENE_IMAGE_NAMES = ['meal', 'trail', 'dusk', 'beach'];

const TAG_PROBABILITIES = {
  'mood-proud': 0.16,
  'mood-calm': 0.14,
  'mood-tired': 0.06,
  'meals-high-protein': 0.2,
  'meals-ate-out': 0.05,
  'training-walk': 0.32,
  'training-strength': 0.15,
};

const NOTES = [
  'Slept well for once.',
  'Belt moved in a notch.',
  'Long walk by the river before work.',
  'Birthday dinner last night. Worth it.',
  'Added weight to the squats.',
  'Salty ramen yesterday, so no surprise.',
];

interface WeighInOptions {
  daysAgo: readonly number[];
  getWeightKg: (daysAgo: number) => number;
  noiseKg?: number;
  time?: string;
}

export function generateWeighIns(
  context: ScenarioContext,
  { daysAgo, getWeightKg, noiseKg = 0.45, time = '07:12' }: WeighInOptions,
): WeighIn[] {
  return daysAgo.map((dayOffset) => ({
    id: context.createId(),
    measuredAt: context.getTimestamp(dayOffset, time),
    weightKg: roundToDecimals(getWeightKg(dayOffset) + (context.getRandom() * 2 - 1) * noiseKg, 1),
    source: 'manual',
    note: '',
    tagIds: [],
    photos: [],
    updatedAt: context.getTimestamp(dayOffset, time),
  }));
}

export function attachPhotos(weighIn: WeighIn, imageNames: readonly string[]): WeighIn {
  const photos = imageNames.map((imageName, index) =>
    createFakePhoto(imageName, toEpochMs(weighIn.measuredAt) - index * 60_000),
  );
  return { ...weighIn, photos };
}

/** Adds tags, notes, body composition and a photo about once a week, ending with the latest. */
export function addJournalDetails(
  context: ScenarioContext,
  weighIns: readonly WeighIn[],
): WeighIn[] {
  return weighIns.map((weighIn, index) => {
    const reverseIndex = weighIns.length - 1 - index;
    const progressNumber = 1 + Math.floor((index / weighIns.length) * PROGRESS_IMAGE_COUNT);
    const imageNames = [
      reverseIndex % 7 === 0 ? `progress-${progressNumber}` : undefined,
      reverseIndex % 3 === 0 && reverseIndex % 15 < 6
        ? SCENE_IMAGE_NAMES[(reverseIndex / 3) % 4]
        : undefined,
    ].filter((imageName) => imageName !== undefined);
    const bodyFatPct = roundToDecimals(weighIn.weightKg * 0.41 + context.getRandom(), 1);
    const leanKg = roundToDecimals(weighIn.weightKg * (1 - bodyFatPct / 100), 2);

    return {
      ...attachPhotos(weighIn, imageNames),
      ...(reverseIndex % 7 === 0 && { bodyFatPct, leanKg }),
      note:
        reverseIndex % 9 === 2 ? (NOTES[Math.floor(reverseIndex / 9) % NOTES.length] ?? '') : '',
      tagIds: Object.entries(TAG_PROBABILITIES)
        .filter(([, probability]) => context.getRandom() < probability)
        .slice(0, 2)
        .map(([tagId]) => tagId),
    };
  });
}

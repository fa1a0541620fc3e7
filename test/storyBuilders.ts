import { listMilestones } from '../src/domain/milestones/listMilestones';
import type { Journal } from '../src/domain/records/journal';
import type { Profile } from '../src/domain/records/profile';
import type { WeighIn } from '../src/domain/records/weighIn';
import type { CardSource } from '../src/domain/shareCard/cardTypes';
import { computeWeightSeries } from '../src/domain/weight/weightSeries';
import { completeJournal } from '../dev/scenarios/completeJournal';
import { buildProfile, buildWeighIn, TODAY, WRITE_CONTEXT } from './builders';

export function buildWeighInOn(date: string, weightKg: number, overrides: Partial<WeighIn> = {}) {
  return buildWeighIn({ measuredAt: `${date}T07:00:00+00:00`, weightKg, ...overrides });
}

/** The input of recaps and share cards, with automatic chapters and the built-in tags. */
export function buildCardSource(
  records: Partial<Journal>,
  profileOverrides: Partial<Profile> = {},
): CardSource {
  const source = {
    ...completeJournal(records, WRITE_CONTEXT),
    profile: buildProfile(profileOverrides),
  };
  return {
    ...source,
    series: computeWeightSeries(source.weighIns),
    milestones: listMilestones(source, TODAY),
    isPhotoMissing: () => false,
  };
}

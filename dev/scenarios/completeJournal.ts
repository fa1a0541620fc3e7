import { createMissingChapters } from '../../src/domain/chapters/automaticChapters';
import { EMPTY_JOURNAL, type Journal } from '../../src/domain/records/journal';
import { createProfile, type Profile } from '../../src/domain/records/profile';
import { getWeighInDay } from '../../src/domain/records/weighIn';
import type { WriteContext } from '../../src/domain/records/writeContext';
import { BUILT_IN_TAGS } from '../../src/domain/tags/builtInTags';

export interface JournalSeed extends Partial<Omit<Journal, 'profiles'>> {
  profile?: Partial<Profile>;
}

/** Defaults to an onboarded profile in kg, the built-in tags and automatic chapters. */
export function completeJournal(
  { profile, ...records }: JournalSeed,
  context: WriteContext,
): Journal {
  return {
    ...EMPTY_JOURNAL,
    profiles: [{ ...createProfile('kg', context.now), isOnboarded: true, ...profile }],
    tags: BUILT_IN_TAGS,
    chapters: createMissingChapters([], records.weighIns?.map(getWeighInDay) ?? [], context),
    ...records,
  };
}

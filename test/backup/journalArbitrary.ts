import fc from 'fast-check';
import { createMissingChapters } from '../../src/domain/chapters/automaticChapters';
import type { Journal } from '../../src/domain/records/journal';
import { getWeighInDay } from '../../src/domain/records/weighIn';
import { BUILT_IN_TAGS } from '../../src/domain/tags/builtInTags';
import {
  buildChapter,
  buildInjection,
  buildPhoto,
  buildProfile,
  buildTag,
  buildTaperPlan,
  buildWeighIn,
  getDateDaysAgo,
  getTimestampDaysAgo,
  WRITE_CONTEXT,
} from '../builders';
import { sortJournal } from './backupBuilders';

// Ids, dates and weights come from small sets, so that two generated journals often conflict.

function createOptional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

const text = fc.oneof(fc.constantFrom('', 'Calm', 'a\n\nb'), fc.string({ unit: 'binary' }));
const date = fc.constantFrom(0, 1, 12, 45).map(getDateDaysAgo);
const timestamp = fc
  .tuple(
    date,
    fc.constantFrom('00:00:00', '07:00:00', '07:00:30'),
    fc.constantFrom('+05:30', '-08:00'),
  )
  .map(([localDate, time, offset]) => `${localDate}T${time}${offset}`);
const photos = fc.subarray(
  [1, 2, 3].map((daysAgo) => buildPhoto({ takenAt: getTimestampDaysAgo(daysAgo) })),
);

function createCollection(fields: Record<string, fc.Arbitrary<unknown>>) {
  const id = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f', 'g', 'h');
  return fc.uniqueArray(
    fc.record({ id, updatedAt: timestamp, ...fields }, { noNullPrototype: true }),
    {
      selector: (record) => record.id,
      maxLength: 4,
    },
  );
}

function createDatedCollection(fields: Record<string, fc.Arbitrary<unknown>>) {
  return createCollection({ ...fields, id: date }).map((records) =>
    records.map((record) => ({ ...record, date: record.id })),
  );
}

const profile = fc
  .record({
    unit: fc.constantFrom('kg', 'lb', 'st'),
    goalKg: createOptional(fc.double({ min: 20, max: 400, noNaN: true })),
    glp1Mode: fc.boolean(),
    lastBackupAt: createOptional(timestamp),
    createdAt: timestamp,
    updatedAt: timestamp,
  })
  .map(buildProfile);

const customTags = createCollection({}).chain((records) =>
  fc
    .shuffledSubarray(['Chills', 'Hiccups', 'Cramps', 'Thirst', 'Itching'], { minLength: 4 })
    .map((labels) =>
      records.map((record, index) =>
        buildTag({ ...record, category: 'glp1', label: labels[index] }),
      ),
    ),
);

/** Consecutive pairs of sorted dates form the ranges. An unpaired last date is open-ended. */
const editedChapters = fc
  .tuple(
    createCollection({ title: fc.constantFrom('Spring', 'Summer'), reflection: text }),
    fc.uniqueArray(fc.nat(50).map(getDateDaysAgo), { maxLength: 8 }),
  )
  .map(([records, dates]) => {
    const sortedDates = [...dates].sort();
    return records.slice(0, Math.ceil(dates.length / 2)).map((record, index) =>
      buildChapter({
        ...record,
        startDate: sortedDates[2 * index],
        endDate: sortedDates[2 * index + 1],
      }),
    );
  });

function createWeighIns(tagIds: string[]) {
  return createCollection({
    measuredAt: timestamp,
    isDateOnly: createOptional(fc.boolean()),
    weightKg: fc.constantFrom(80, 80.05, 80.1, 93.57),
    bodyFatPct: createOptional(fc.constantFrom(2, 31.4)),
    leanKg: createOptional(fc.constant(55.21)),
    source: fc.constantFrom('manual', 'health', 'import'),
    isEdited: createOptional(fc.constant(true)),
    note: text,
    tagIds: fc.subarray(tagIds),
    photos,
  }).map((records) =>
    records.map((record, index) =>
      buildWeighIn({
        ...record,
        externalId: record.source === 'health' ? `sample-${index}` : undefined,
      }),
    ),
  );
}

function createCollections(tags: Journal['tags']) {
  const tagIds = ['glp1-nausea', ...tags.map(({ id }) => id)];
  const symptom = fc.record({ key: fc.constantFrom(...tagIds), severity: fc.nat(3) });
  return fc.record({
    profiles: fc.tuple(profile),
    weighIns: createWeighIns(tagIds),
    chapters: editedChapters,
    tags: fc.constant([...BUILT_IN_TAGS, ...tags]),
    injections: createCollection({
      injectedAt: timestamp,
      doseMg: fc.constantFrom(0.25, 5),
      site: createOptional(fc.constant('Left thigh')),
      note: text,
    }).map((records) => records.map(buildInjection)),
    sideEffectLogs: createDatedCollection({
      symptoms: fc.uniqueArray(symptom, { selector: ({ key }) => key, maxLength: 3 }),
      note: text,
    }),
    taperPlans: createCollection({ cancelledAt: createOptional(timestamp) }).map((records) =>
      records.map(buildTaperPlan),
    ),
    taperCheckIns: createDatedCollection({
      hunger: fc.integer({ min: 1, max: 5 }),
      stability: fc.constantFrom('stable', 'up', 'down'),
      note: text,
    }),
    reminders: createCollection({
      kind: fc.constantFrom('weighIn', 'shot'),
      schedule: fc.constantFrom({ type: 'daily' }, { type: 'weekly', weekday: 0 }),
      time: fc.constant('07:30'),
      enabled: fc.boolean(),
    }),
    alertStates: createCollection({
      kind: fc.constant('milestone'),
      shownAt: timestamp,
      dismissedUntil: createOptional(date),
    }),
    heartRateSamples: createDatedCollection({ bpm: fc.integer({ min: 40, max: 120 }) }),
    healthSyncStates: createCollection({
      id: fc.constant('healthSync'),
      isEnabled: fc.boolean(),
      anchors: fc.constant({}),
      deletedExternalIds: fc.subarray(['sample-7', 'sample-8']),
      duplicateExternalIds: fc.subarray(['sample-9']),
      lastSyncedAt: createOptional(timestamp),
    }),
  });
}

/** Valid, sorted journals that use every collection. They have no health anchors. */
export const journalArbitrary = customTags.chain(createCollections).map((collections) => {
  const days = collections.weighIns.map(getWeighInDay);
  const automaticChapters = createMissingChapters(collections.chapters, days, WRITE_CONTEXT);
  return sortJournal({ ...collections, chapters: [...collections.chapters, ...automaticChapters] });
});

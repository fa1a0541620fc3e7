import type { Timestamp } from '../dates/timestamp';
import { TAG_CATEGORIES, type Tag, type TagCategory } from '../records/tag';

/** Older than any edit, so a merge prefers a renamed or archived tag to a fresh install's copy. */
const BUILT_IN_UPDATED_AT: Timestamp = '2000-01-01T00:00:00+00:00';

// Stored ids derive from these labels. Changing one requires a migration.
const BUILT_IN_LABELS: Record<TagCategory, readonly string[]> = {
  mood: ['Proud', 'Calm', 'Motivated', 'Energetic', 'Tired', 'Stressed', 'Low'],
  meals: ['High protein', 'Home cooked', 'Ate out', 'Hydrated', 'Late meal', 'Celebration'],
  training: ['Walk', 'Strength', 'Cardio', 'Yoga', 'Swim', 'Rest day'],
  glp1: [
    'Nausea',
    'Food noise',
    'Fatigue',
    'Sulfur burps',
    'Constipation',
    'Diarrhea',
    'Vomiting',
    'Heartburn',
    'Bloating',
    'Headache',
    'Dizziness',
    'Injection-site reaction',
    'Hair loss',
  ],
};

/** The ids, such as `glp1-food-noise`, are the same on every phone. */
export const BUILT_IN_TAGS: readonly Tag[] = TAG_CATEGORIES.flatMap((category) =>
  BUILT_IN_LABELS[category].map((label) => ({
    id: `${category}-${label.toLowerCase().replaceAll(' ', '-')}`,
    category,
    label,
    builtIn: true,
    isArchived: false,
    updatedAt: BUILT_IN_UPDATED_AT,
  })),
);

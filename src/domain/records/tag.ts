import { z } from 'zod';
import { baseRecordSchema } from './fields';

export const TAG_CATEGORIES = ['mood', 'meals', 'training', 'glp1'] as const;

export const tagSchema = baseRecordSchema.extend({
  /** The `glp1` tags are also the symptoms of a side-effect log. */
  category: z.enum(TAG_CATEGORIES),
  label: z.string().min(1),
  builtIn: z.boolean(),
  /** An archived tag stays on its records and is left out of pickers. */
  isArchived: z.boolean(),
});

export type Tag = z.infer<typeof tagSchema>;
export type TagCategory = Tag['category'];

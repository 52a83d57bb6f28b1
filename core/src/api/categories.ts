import {z} from 'zod';
import {STARTER_KEYS} from '../book/starter-categories';
import {LIMITS} from '../limits';
import {id, kind, revision, text} from './fields';

export const CATEGORY_COLOURS = 17;

export const newCategorySchema = z.object({
  id,
  kind,
  name: text(LIMITS.categoryNameLength).min(1),
  /** An Ionicons name, without `-outline`. */
  icon: z.string().regex(/^[a-z0-9-]{1,40}$/),
});

export const categorySchema = newCategorySchema.extend({
  /** An index into the app's palette, fixed when the category is made. */
  colour: z
    .int()
    .min(0)
    .max(CATEGORY_COLOURS - 1),
  sortOrder: z.int(),
  hidden: z.boolean(),
  /** Stays after a rename, so that receipts still find the category. */
  starterKey: z.enum(STARTER_KEYS).nullable(),
  renamed: z.boolean(),
  revision,
});

export const categoryChangeSchema = categorySchema
  .pick({name: true, icon: true, hidden: true})
  .partial();

/** Categories of that kind which are not named keep their order, after those that are. */
export const categoryOrderSchema = z.object({
  kind,
  ids: z.array(id).max(LIMITS.categories),
});

export type Category = z.infer<typeof categorySchema>;
export type NewCategory = z.infer<typeof newCategorySchema>;
export type CategoryChange = z.infer<typeof categoryChangeSchema>;
export type CategoryOrder = z.infer<typeof categoryOrderSchema>;

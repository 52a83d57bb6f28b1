import {z} from 'zod';
import {id, name, text} from './fields';

/** How many of a member's latest corrections of each sort are remembered. */
export const REMEMBERED_CORRECTIONS = 5_000;

const key = text(200).min(1);

/** Keyed by the shop's phone or invoice registration number. */
const storeCorrectionSchema = z.object({key, storeName: name});

/** Keyed by the item as it was read. A null name or category means "as the reader has it". */
const itemCorrectionSchema = z.object({
  key,
  name: name.nullable(),
  categoryId: id.nullable(),
});

export const correctionsSchema = z.object({
  stores: z.array(storeCorrectionSchema).max(REMEMBERED_CORRECTIONS),
  items: z.array(itemCorrectionSchema).max(REMEMBERED_CORRECTIONS),
});

export type Corrections = z.infer<typeof correctionsSchema>;

import {z} from 'zod';
import {barcode, id, name, text} from './fields';

/** How many of a member's latest corrections of each sort are remembered. */
export const REMEMBERED_CORRECTIONS = 5_000;

const key = text(200).min(1);

/** Keyed by the shop's phone number, its invoice registration number or its name as read. */
const storeCorrectionSchema = z.object({key, storeName: name});

/** Keyed by the shop and the item as it was read. A null name or category means "as the reader has it". */
const itemCorrectionSchema = z.object({
  key,
  name: name.nullable(),
  categoryId: id.nullable(),
  barcode: barcode.optional(),
});

export const correctionsSchema = z.object({
  stores: z.array(storeCorrectionSchema).max(REMEMBERED_CORRECTIONS),
  items: z.array(itemCorrectionSchema).max(REMEMBERED_CORRECTIONS),
});

export type Corrections = z.infer<typeof correctionsSchema>;

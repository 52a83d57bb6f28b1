import {z} from 'zod';
import {withoutSeparators} from '../text';
import {bookSchema} from './books';
import {id, instant} from './fields';
import {problem} from './problems';

const choices = z.object({
  /** Of the member's own book. */
  monthStartDay: bookSchema.shape.monthStartDay,
  /** A preset's name, or `photo:<id>` for a picture that is kept on the phone. */
  wallpaperKey: z
    .string()
    .regex(/^[\w:-]{1,100}$/)
    .nullable(),
  reviewSharing: z.boolean(),
});

export const profileChangeSchema = choices.partial().extend({
  /** If given, sharing is not turned on while the feed has a `lastWithdrawal` that is not among these. */
  knownWithdrawals: z.array(id).max(20).optional(),
});

export const profileSchema = choices.extend({
  id,
  authUserId: z.string(),
  /** Empty until a card has been linked once. It stays after unlinking. */
  cardNumberMasked: z.string(),
  /** Null while no card is linked. */
  cardLinkedAt: instant.nullable(),
  createdAt: instant,
});

export const cardLinkSchema = z.object({
  cardNumber: z
    .string()
    .overwrite(withoutSeparators)
    .refine(digits => /^\d{16}$/.test(digits), problem('card_digits')),
});

export type Profile = z.infer<typeof profileSchema>;
export type ProfileChange = z.infer<typeof profileChangeSchema>;

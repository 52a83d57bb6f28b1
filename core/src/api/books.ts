import {z} from 'zod';
import {LIMITS} from '../limits';
import {id, revision} from './fields';

/** Names the book that a request is about. Without it that is the member's own, which has the member's id. */
export const BOOK_HEADER = 'book-id';

export const bookSchema = z.object({
  id,
  monthStartDay: z.int().min(1).max(LIMITS.lastMonthStartDay),
  revision,
});

export const bookChangeSchema = bookSchema
  .pick({monthStartDay: true})
  .partial();

export type Book = z.infer<typeof bookSchema>;
export type BookChange = z.infer<typeof bookChangeSchema>;

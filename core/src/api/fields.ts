import {z} from 'zod';
import {normaliseBarcode} from '../barcode';
import {LIMITS} from '../limits';
import {parseWhole} from '../money';
import {problem} from './problems';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const isStorable = (value: string) =>
  !value.includes('\0') && !/\p{Cs}/u.test(value);

export const text = (maxLength: number) =>
  z.string().trim().max(maxLength).refine(isStorable, problem('not_text'));

export const id = z.uuid().toLowerCase();
export const name = text(LIMITS.nameLength).min(1);
export const memo = text(LIMITS.memoLength);
export const kind = z.enum(['expense', 'income']);
/** How it was paid. `qr` is a code payment such as PayPay, and `emoney` a prepaid card such as Suica. */
export const payment = z.enum(['cash', 'card', 'qr', 'emoney', 'bank']);
/** `special` counts in the year alone, and `excluded` nowhere. */
export const counting = z.enum(['ordinary', 'special', 'excluded']);
/** The service whose file a row came from. No closed list, so that a new one costs an older app nothing. */
export const importSource = z.string().regex(/^[a-zA-Z]{1,30}$/);
export const positiveYen = z.int().min(1).max(LIMITS.entryYen);
export const instant = z.iso.datetime();
export const monthKey = z
  .string()
  .regex(/^(19[7-9]\d|20\d\d)-(0[1-9]|1[0-2])$/);

export const day = z.iso
  .date()
  .refine(
    value => value >= LIMITS.firstDate && value <= LIMITS.lastDate,
    problem('date_out_of_range'),
  );

export const barcode = z
  .string()
  .max(40)
  .overwrite(code => normaliseBarcode(code) ?? '')
  .refine(code => code !== '', problem('barcode'));

/** Marks where the next page starts. Only the server reads it. */
export const cursor = z.string().regex(/^[\w:.-]{1,120}$/);

/** The write to its book that last touched a record. Of two copies, the higher is the newer. */
export const revision = z.int().min(0);

/** Names a write, so that it is applied once however often it arrives. */
export const repeatable = {operationId: id.optional()};

/** For a form field: reads typed text as a whole number, then applies the API's own rule. */
export const typedNumber = (rule: z.ZodNumber) =>
  z
    .string()
    .trim()
    .min(1)
    .transform((typed, context) => {
      const whole = parseWhole(typed);
      if (whole === null) {
        context.addIssue(problem('not_a_number'));
        return z.NEVER;
      }
      return whole;
    })
    .pipe(rule);

export type Kind = z.infer<typeof kind>;
export type Payment = z.infer<typeof payment>;
export type Counting = z.infer<typeof counting>;
export type Repeatable<Write> = Write & {operationId?: string};

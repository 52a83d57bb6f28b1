import {z} from 'zod';
import {cursor, day, id, instant, monthKey} from './fields';

const tierSchema = z.object({
  days: z.int().min(1).max(31),
  points: z.int().min(1).max(100_000),
});

export const pointRulesSchema = z.object({
  firstEarningDay: z.int().min(1).max(28),
  pointsPerDay: z.int().min(1).max(100_000),
  tiers: z.array(tierSchema),
});

const awardSchema = z.object({
  id: z.string(),
  type: z.enum(['registration', 'bonus']),
  points: z.int(),
  awardDate: day,
  monthKey,
  /** The tier that a bonus was paid for. */
  tierDays: z.int().nullable(),
  entryId: id.nullable(),
});

export const awardQuerySchema = z.object({cursor: cursor.optional()});

export const awardPageSchema = z.object({
  awards: z.array(
    awardSchema.extend({
      /** The programme has put it on the card. */
      credited: z.boolean(),
    }),
  ),
  nextCursor: cursor.nullable(),
});

const progress = z.object({
  registrationDays: z.int(),
  /** The day count at which the next tier is paid, and what it pays. Null after the last tier. */
  nextBonusDays: z.int().nullable(),
  nextBonusPoints: z.int().nullable(),
});

export const pointSummarySchema = progress.extend({
  userId: id,
  balance: z.int(),
  monthKey,
  monthRegistrationPoints: z.int(),
  monthBonusPoints: z.int(),
  countedDays: z.array(day),
  rules: pointRulesSchema,
  asOf: instant,
});

/** What registering one receipt came to. */
export const pointOutcomeSchema = progress.extend({
  result: z.enum([
    'earned',
    'before_first_day',
    'already_earned',
    'duplicate',
    'no_card',
  ]),
  awards: z.array(awardSchema),
  firstEarningDay: z.int(),
});

export type PointRules = z.infer<typeof pointRulesSchema>;
export type PointAward = z.infer<typeof awardSchema>;
export type AwardPage = z.infer<typeof awardPageSchema>;
export type PointSummary = z.infer<typeof pointSummarySchema>;
export type PointOutcome = z.infer<typeof pointOutcomeSchema>;

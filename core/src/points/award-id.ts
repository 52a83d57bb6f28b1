import {v5 as uuidFrom} from 'uuid';
import type {PointAward} from '../api/points';

const AWARDS = '6d1f0c52-7b0e-4a7c-9c39-2f4e8a51b6d3';

/**
 * The programme pays an id once. An award that is earned again after a restore
 * must therefore get the id that it had, so this can never change.
 */
export const awardIdOf = (
  cardHash: string,
  award: Pick<PointAward, 'awardDate' | 'monthKey' | 'tierDays'>,
): string =>
  uuidFrom(
    award.tierDays === null
      ? `${cardHash}/day/${award.awardDate}`
      : `${cardHash}/tier/${award.monthKey}/${award.tierDays}`,
    AWARDS,
  );

import type {Day} from '../dates';

export const newestFirst = (a: {date: Day}, b: {date: Day}): number =>
  Number(a.date < b.date) - Number(a.date > b.date);

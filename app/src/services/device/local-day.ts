import type {Day} from '@tsumoreshi/core/dates';

/** The native pickers work in the phone's time zone. Noon exists even on a day when its clocks change. */
export const localNoonOf = (day: Day): Date =>
  new Date(
    Number(day.slice(0, 4)),
    Number(day.slice(5, 7)) - 1,
    Number(day.slice(8)),
    12,
  );

/** The day that the phone's own calendar shows at that moment. */
export const localDayOf = (moment: Date): Day =>
  [moment.getFullYear(), moment.getMonth() + 1, moment.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');

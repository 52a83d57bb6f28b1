import {addDays, type Day} from '@tsumoreshi/core/dates';
import type {Random} from '@tsumoreshi/dev/src/random';
import type {Control} from './screen';

const NUMBERS = ['1', '3', '480', '1,200', '５０００', '80000'] as const;
const ODD_NUMBERS = ['', '0', '-5', '1.5', '99999999', '1e99'] as const;
const WORDS = ['牛乳', 'ｺ-ﾋ-', 'あおば市場', 'パン', 'Rent'] as const;
const ODD_WORDS = ['', ' ', '𠮷野家🍚', "<b>%_'", 'あ'.repeat(250)] as const;

export function chooseText(random: Random, {keyboard}: Control, today: Day) {
  if (keyboard === 'date') {
    return addDays(today, random.whole(-45, 10));
  }
  const isOdd = random.chance(0.2);
  return /numeric|decimal|tel/.test(keyboard ?? '')
    ? random.pick<string>(isOdd ? ODD_NUMBERS : NUMBERS)
    : random.pick<string>(isOdd ? ODD_WORDS : WORDS);
}

/** A calendar's days, a keypad's keys and a list's amounts each count as one thing to try. */
const kindOf = ({place, role, group, name}: Control) =>
  [place, role, group ?? (name.includes('¥') ? '¥' : name)]
    .join()
    .replace(/\d+/g, '');

/** Chooses a control's index, leaning towards the kinds that it has tried least. */
export function createChooser(random: Random) {
  const tries = new Map<string, number>();
  return (controls: readonly Control[]): number => {
    const kinds = controls.map(kindOf);
    const [{kind}] = [...new Set(kinds)]
      .map(one => ({
        kind: one,
        turn: -Math.log(random.between(0, 1)) * (2 + (tries.get(one) ?? 0)),
      }))
      .sort((a, b) => a.turn - b.turn);
    tries.set(kind, (tries.get(kind) ?? 0) + 1);
    const indexes = kinds.flatMap((one, at) => (one === kind ? at : []));
    return indexes[random.whole(0, indexes.length - 1)];
  };
}

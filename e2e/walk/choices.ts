import {addDays, type Day} from '@tsumoreshi/core/dates';
import type {Random} from '@tsumoreshi/dev/src/random';
import type {Control} from './screen';
import {inEachLanguage} from './words';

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

const SETTINGS = inEachLanguage(({common}) => common.tabs.Settings);
const SAVE = inEachLanguage(({common}) => common.save);
const ABOUT_ENTRIES = inEachLanguage(({common}) => [
  common.tabs.History,
  common.delete,
]).flat();

/** What a walk is drawn to. Without one it would seldom get far enough in any direction. */
const INTERESTS = {
  entries: ({name, role}: Control) =>
    ABOUT_ENTRIES.includes(name) || (role === 'button' && name.includes('¥')),
  settings: ({name, role, place}: Control) =>
    SETTINGS.includes(place) ? role !== 'tab' : SETTINGS.includes(name),
};

export type Interest = keyof typeof INTERESTS;

/**
 * Chooses a control's index. It draws a family first, so that a long list does not crowd out
 * the button beside it, and each draw leans towards what has been tried least.
 */
export function createChooser(random: Random, interest: Interest) {
  const tries = new Map<string, number>();
  const appealOf = (control: Control) =>
    SAVE.includes(control.name) || INTERESTS[interest](control) ? 4 : 1;

  function draw(controls: Control[], by: 'family' | 'name') {
    const keyOf = (control: Control) => `${control.place}/${control[by]}`;
    const [drawn] = [...new Set(controls.map(keyOf))]
      .map(key => {
        const alike = controls.filter(control => keyOf(control) === key);
        const weight =
          Math.max(...alike.map(appealOf)) / (3 + (tries.get(key) ?? 0));
        return {key, alike, rank: random.between(0, 1) ** (1 / weight)};
      })
      .sort((a, b) => b.rank - a.rank);
    tries.set(drawn.key, (tries.get(drawn.key) ?? 0) + 1);
    return drawn.alike;
  }

  return (controls: Control[]) =>
    controls.indexOf(draw(draw(controls, 'family'), 'name')[0]);
}

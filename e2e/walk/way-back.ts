import {pressFirstOf} from './screen';
import type {Walker} from './walker';
import {inEachLanguage} from './words';

const MOST_TRIES = 100;

const WAYS_OUT = inEachLanguage(({common}) => [
  common.discard.confirm,
  common.close,
  common.back,
  common.cancel,
]).flat();

const UNSENT = inEachLanguage(
  ({common}) => new RegExp(`${common.unsent.replace('{{count}}', '\\d+')}$`),
);

/** Leaves whatever is open. A screen without the usual ways out is left by chance. */
async function returnToTabs({page, look, touch}: Walker) {
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    if ((await look()).some(({role}) => role === 'tab')) {
      return;
    }
    if (!(await pressFirstOf(page, WAYS_OUT))) {
      await touch();
    }
  }
  throw new Error('There is no way back to the tabs.');
}

/** Ends on the tabs with nothing unsent. What waits for the member's answer gets one by chance. */
export async function sendEverything(walker: Walker) {
  await walker.setOffline(false);
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    await returnToTabs(walker);
    if (!(await pressFirstOf(walker.page, UNSENT))) {
      return;
    }
    for (let touches = 0; touches < 3; touches++) {
      await walker.touch();
    }
  }
  throw new Error('Something stays unsent, whatever is pressed.');
}

import type {MemberApi} from '@tsumoreshi/app/src/services/backend';
import {addDays, type Day} from '@tsumoreshi/core/dates';
import {addManual, edit} from '@tsumoreshi/dev/src/contract/test/samples';
import type {Random} from '@tsumoreshi/dev/src/random';

/** Makes one change straight on the server, and says which. */
export async function changeElsewhere(
  api: MemberApi,
  random: Random,
  today: Day,
) {
  const date = addDays(today, random.whole(-20, 3));
  const totalYen = random.whole(1, 9_999);
  const {entries} = await api.listEntries({
    from: addDays(today, -30),
    to: today,
  });
  // The newest are the likeliest to be on screen.
  const entry = entries[random.whole(0, Math.min(entries.length, 4) - 1)];
  const changes = {
    'adds an entry': () => addManual(api, {date, totalYen}),
    'sets the budget': () =>
      api.setBudget({categoryId: null, amountYen: totalYen * 10}),
    'moves the month start': () =>
      api.changeBook({monthStartDay: random.whole(1, 28)}),
    ...(entry && {
      'deletes an entry': () => api.deleteEntry(entry.id),
      'moves an entry': () =>
        edit(api, entry, {date: addDays(today, -random.whole(0, 40))}),
    }),
    ...(entry?.source === 'manual' && {
      'changes an amount': () => edit(api, entry, {totalYen, lines: []}),
    }),
  };
  const [[name, change]] = random.shuffle(Object.entries(changes));
  await change();
  return name;
}

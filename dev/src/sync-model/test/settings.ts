import {
  ONLY,
  SETTING_KINDS,
} from '@tsumoreshi/app/src/sync/settings/setting-kinds';
import {budgetKeyText} from '@tsumoreshi/core/book/budgets';
import assert from 'node:assert/strict';
import {v5 as uuidFrom} from 'uuid';

const number = mark => parseInt(mark, 36);

const BUDGET_SPANS = [
  {month: '2027-01', once: false},
  {month: '2027-03', once: false},
  {month: '2027-03', once: true},
];

/** For each kind, one of a few ids, so that phones meet, and a value made from a mark. */
const CHANGES = {
  profile: ({chance}) => [ONLY, {reviewSharing: chance.oneIn(2)}],
  book: ({mark}) => [ONLY, {monthStartDay: 1 + (number(mark) % 28)}],
  budget({chance, mark}) {
    const key = {categoryId: null, ...chance.oneOf(BUDGET_SPANS)};
    return [
      budgetKeyText(key),
      {...key, amountYen: chance.oneIn(5) ? null : number(mark)},
    ];
  },
  category: ({id, mark}) => [
    id,
    {kind: 'expense', name: `c${mark}`, icon: 'paw', hidden: false},
  ],
  order({shown}) {
    const {ids} = SETTING_KINDS.order.list(shown).get('income');
    return ['income', {kind: 'income', ids: [...ids.slice(1), ids[0]]}];
  },
  recurring: ({id, mark, shown}) => [
    id,
    {
      kind: 'expense',
      amountYen: number(mark),
      categoryId: shown.categories.find(({starterKey}) => starterKey === 'food')
        .id,
      storeName: null,
      memo: '',
      payment: 'bank',
      dayOfMonth: 1,
      onHoliday: 'after',
      startMonth: '2028-01',
      endMonth: null,
    },
  ],
};

export async function changeSetting(run, phone) {
  const {chance, settingPromises} = run;
  const {book, memberId} = phone.client;
  let shown;
  await phone.attempt(async () => (shown = await phone.settings()));
  if (!shown || phone.dead) {
    return;
  }
  const kind = chance.oneOf(Object.keys(CHANGES));
  const [id, value] = CHANGES[kind]({
    chance,
    shown,
    mark: run.newMark(),
    id: uuidFrom(kind + chance.below(2), memberId),
  });
  const {drop, list} = SETTING_KINDS[kind];
  const deleting = drop && list(shown).has(id) && chance.oneIn(4);
  const told = await phone.attempt(() =>
    deleting
      ? book.settings.remove(kind, id)
      : book.settings.save(kind, id, value),
  );
  const key = `${memberId} ${kind} ${id}`;
  const promise = settingPromises.get(key) ?? {
    memberId,
    kind,
    id,
    writers: new Set(),
  };
  settingPromises.set(key, promise);
  // The server refuses to use a deleted id again.
  promise.wasDeleted ||= deleting && kind !== 'budget';
  run.note(promise, phone, told, deleting ? 'deleted' : value);
}

export const settingsIn = records =>
  new Map(
    Object.entries(SETTING_KINDS).flatMap(([kind, {list}]) =>
      [...list(records)].map(([id, value]) => [
        `${kind} ${id}`,
        JSON.stringify(Object.entries(value).sort()),
      ]),
    ),
  );

/** A setting that one phone alone has touched is as it last said, and both phones agree with the server. */
export async function checkSettings(run, {api, profile}) {
  const onServer = await api.readChanges();
  for (const {kind, id, expected, ...promise} of run.settingPromises.values()) {
    const isOwn = promise.memberId === profile.id && promise.writers.size === 1;
    if (isOwn && expected && !promise.wasDeleted) {
      const held = SETTING_KINDS[kind].list(onServer).get(id);
      assert.equal(
        JSON.stringify(held),
        JSON.stringify(
          expected === 'deleted' ? undefined : {...held, ...expected},
        ),
        `A confirmed ${kind} is lost`,
      );
      run.tally('setting');
    }
  }
  for (const phone of run.phones) {
    assert.deepEqual(
      settingsIn(await phone.client.book.cache.records()),
      settingsIn(onServer),
    );
  }
}

import {randomBytes, randomUUID} from 'node:crypto';
import {createHttpBackend} from '@tsumoreshi/app/src/services/http-backend.service';
import {BOOK_HEADER} from '@tsumoreshi/core/api/books';
import {lineYen} from '@tsumoreshi/core/api/lines';
import {dayInJapan} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {sumOf} from '@tsumoreshi/core/money';
import {newTestCard} from '@tsumoreshi/dev/src/partners/test-cards';
import sharp from 'sharp';

export const newPicture = () =>
  sharp(randomBytes(16 * 8 * 3), {raw: {width: 16, height: 8, channels: 3}});

export async function everyPage(read) {
  const pages = [await read()];
  while (pages.at(-1).nextCursor) {
    pages.push(await read(pages.at(-1).nextCursor));
  }
  return pages;
}

export const editOf = (entry, change = {}) => ({
  ...entry,
  operationId: randomUUID(),
  baseVersion: entry.version,
  ...change,
});

/** A signed-in member who calls through the app's own client, with makers of valid bodies. With `enterHousehold`, for that book. */
export async function newMember(stack, card = newTestCard(), enterHousehold) {
  const {accessToken, profile} = await stack.signIn();
  const token = async () => accessToken;
  const apiOf = (baseUrl, bookId) =>
    createHttpBackend({baseUrl}).forMember(
      {current: token, renew: token},
      bookId,
    );
  const ownApi = apiOf(stack.url);
  const bookId = (await enterHousehold?.(ownApi))?.id;
  const apiAt = (baseUrl, id = bookId) => apiOf(baseUrl, id);
  const api = apiAt(stack.url);
  if (card) {
    await api.linkCard(card, 'en');
  }
  const categories = await api.listCategories();
  const category = (key, kind = 'expense') =>
    categories.find(one => one.starterKey === key && one.kind === kind).id;

  const line = (name, unitPriceYen, more = {}) => ({
    id: randomUUID(),
    role: 'item',
    name,
    barcode: null,
    quantity: 1,
    unitPriceYen,
    categoryId: category('food'),
    taxRate: null,
    parentLineId: null,
    ocrConfidence: null,
    nameSource: 'ocr',
    ...more,
  });
  const manual = ({lines = [], ...more} = {}) => ({
    id: randomUUID(),
    kind: 'expense',
    source: 'manual',
    date: dayInJapan(stack.clock.now()),
    storeName: null,
    totalYen: lines.length > 0 ? sumOf(lines, lineYen) : 500,
    categoryId: category('food'),
    memo: '',
    refund: false,
    lines,
    ...more,
  });
  async function receipt({photo, ...more} = {}) {
    const {key, imageHash} = await api.uploadPhoto(
      new Blob([photo ?? (await newPicture().png().toBuffer())]),
    );
    return manual({
      source: 'receipt',
      storeName: 'ライフ',
      lines: [line('牛乳', 198)],
      receiptImageKey: key,
      imageHash,
      ...more,
    });
  }

  return {
    id: profile.id,
    card,
    api,
    apiAt,
    ownApi,
    bookId,
    accessToken,
    category,
    line,
    manual,
    receipt,
    register: async more => api.addEntry(await receipt(more)),
    enter: async more => (await api.addEntry(manual(more))).entry,
    addCategory: (name, kind = 'expense') =>
      api.addCategory({id: randomUUID(), kind, name, icon: 'paw'}),
    entries: async () =>
      (
        await everyPage(cursor =>
          api.listEntries({
            from: LIMITS.firstDate,
            to: LIMITS.lastDate,
            cursor,
          }),
        )
      ).flatMap(page => page.entries),
    fetch: (path, init = {}) =>
      fetch(stack.url + path, {
        ...init,
        headers: {
          ...init.headers,
          ...(bookId && {[BOOK_HEADER]: bookId}),
          authorization: `Bearer ${accessToken}`,
        },
      }),
  };
}

export const newFounder = stack =>
  newMember(stack, newTestCard(), api =>
    api.startHousehold({
      operationId: randomUUID(),
      name: 'あや',
      withContents: false,
    }),
  );

export async function newPartner(
  stack,
  inviter,
  name = randomUUID().slice(0, 8),
) {
  const {code} = await inviter.api.createInvitation();
  return newMember(stack, newTestCard(), api =>
    api.joinHousehold({code, name}),
  );
}

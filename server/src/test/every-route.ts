import {randomUUID} from 'node:crypto';
import {BOOK_HEADER} from '@tsumoreshi/core/api/books';
import {dayInJapan, monthOf} from '@tsumoreshi/core/dates';
import {newTestCard} from '@tsumoreshi/dev/src/partners/test-cards';
import {call} from './call';
import {householdSamplesFor} from './household-routes';
import {newPicture} from './members';

export const BARCODE = '4901234567894';

/** A valid request for every route, on the things that `own` names. Those that destroy something come last. */
export function samplesFor(own) {
  const {word, today: date, categoryId, refreshToken} = own;
  const line = {
    id: own.lineId,
    role: 'item',
    name: word,
    barcode: BARCODE,
    quantity: 1,
    unitPriceYen: 7654321,
    categoryId,
    taxRate: 8,
    parentLineId: null,
    ocrConfidence: 0.9,
    nameSource: 'barcode',
  };
  const content = {
    kind: 'expense',
    source: 'receipt',
    date,
    storeName: word,
    totalYen: line.unitPriceYen,
    categoryId,
    memo: word,
    refund: false,
    payment: 'qr',
    counting: 'special',
    lines: [line],
  };
  const corrections = {
    stores: [{key: word, storeName: word}],
    items: [{key: word, name: word, categoryId}],
  };
  const photo = {receiptImageKey: own.photoKey, imageHash: own.imageHash};
  const newCategory = () => ({
    id: randomUUID(),
    kind: 'expense',
    name: word + randomUUID().slice(0, 8),
    icon: 'paw',
  });
  const rule = {
    kind: 'expense',
    amountYen: 80_000,
    categoryId,
    storeName: word,
    memo: word,
    dayOfMonth: 1,
    startMonth: monthOf(date),
    endMonth: monthOf(date),
  };
  const form = new FormData();
  form.set('file', own.picture, `${word}.png`);

  return {
    'GET /health': {},
    'GET /health/ping': {},
    'GET /partners': {},
    'POST /auth/session': {body: own.signIn},
    'POST /auth/refresh': {body: {refreshToken}},
    'GET /profile': {},
    'PUT /profile': {
      body: {monthStartDay: 25, wallpaperKey: word, reviewSharing: true},
    },
    'POST /card/link': {body: {cardNumber: own.cardNumber}},
    'GET /faq': {query: {language: 'en'}},
    'GET /products/barcode/{code}': {path: {code: BARCODE}},
    'GET /changes': {query: {since: own.firstCursor}},
    'PUT /book': {body: {monthStartDay: 25, operationId: randomUUID()}},
    'GET /categories': {},
    'POST /categories': {body: newCategory()},
    'PUT /categories/{id}': {
      path: {id: categoryId},
      body: {name: word, icon: 'cafe', hidden: true},
    },
    'PUT /categories/order': {body: {kind: 'expense', ids: [categoryId]}},
    'GET /budgets': {query: {month: '2027-03'}},
    'PUT /budgets': {
      body: {categoryId, amountYen: 50_000, month: '2027-01', once: false},
    },
    'POST /media': {query: {uploadId: randomUUID()}, body: form},
    'GET /media/uploads/{id}': {path: {id: own.uploadId}},
    'GET /media/{key}': {path: {key: own.photoKey}},
    'POST /entries': {
      body: {id: randomUUID(), ...content, ...photo, corrections},
    },
    'GET /entries': {query: {from: date, to: date, cursor: undefined}},
    'GET /entries/{id}': {path: {id: own.entryId}},
    'PUT /entries/{id}': {
      path: {id: own.entryId},
      body: {
        ...content,
        corrections,
        operationId: randomUUID(),
        baseVersion: own.version,
      },
    },
    'GET /points/summary': {},
    'GET /points/awards': {query: {cursor: undefined}},
    'GET /corrections': {},
    'GET /search': {
      query: {
        q: word,
        from: '2020-01-01',
        to: '2099-01-01',
        categoryId: undefined,
        payment: undefined,
        payerId: undefined,
        minYen: 1,
        maxYen: 99_999,
        cursor: undefined,
        exclude: undefined,
      },
    },
    'GET /search/prices': {query: {name: word, barcode: BARCODE}},
    'GET /imports': {},
    'POST /imports': {
      body: {
        id: randomUUID(),
        fileName: word,
        fileKey: 'file',
        categories: [newCategory()],
      },
    },
    'POST /imports/known-rows': {body: {rowKeys: [word]}},
    'POST /imports/booked-purchases': {
      body: {
        from: content.date,
        to: content.date,
        totalsYen: [content.totalYen],
      },
    },
    'POST /imports/{id}/entries': {
      path: {id: own.importId},
      body: {
        entries: [
          {
            id: randomUUID(),
            ...content,
            rowKeys: [`row:${randomUUID()}`],
            statement: 'jcb',
            letIn: false,
          },
        ],
        pairs: [
          {
            entryId: randomUUID(),
            source: 'jcb',
            date: content.date,
            rowKeys: [`row:${randomUUID()}`],
          },
        ],
      },
    },
    'GET /recurring': {},
    'PUT /recurring/{id}': {path: {id: own.recurringId}, body: rule},
    'DELETE /recurring/{id}': {path: {id: own.recurringId}},
    'DELETE /imports/{id}': {path: {id: own.importId}},
    'DELETE /entries/{id}': {
      path: {id: own.entryId},
      query: {baseVersion: undefined},
    },
    'DELETE /media/{key}': {path: {key: own.photoKey}},
    'DELETE /budgets/{id}': {path: {id: own.budgetId}},
    'POST /budgets/clear': {body: {categoryId, month: '2027-01', once: false}},
    'DELETE /categories/{id}': {path: {id: categoryId}},
    ...householdSamplesFor(own),
    'DELETE /card/link': {},
    'DELETE /account': {},
    'POST /auth/deleted-accounts': {body: {memberIds: [randomUUID()]}},
    'POST /auth/sign-out': {body: {refreshToken}},
  };
}

/** The samples' shapes, for naming tests before there is a member. */
export const OUTLINES = samplesFor({
  today: '',
  picture: new Blob([]),
  signIn: {code: '', codeVerifier: '', nonce: '', redirectUri: ''},
});
export const ROUTES = Object.keys(OUTLINES);

const NOT_ABOUT_A_BOOK =
  /^\w+ \/(account|auth|card|faq|health|households|partners|points|products|profile)\b/;
export const BOOK_ROUTES = ROUTES.filter(one => !NOT_ABOUT_A_BOOK.test(one));

export function send(stack, token, route, {path, query = {}, body, headers}) {
  const encode = value => encodeURIComponent(String(value).toWellFormed());
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encode(value)}`);
  const address = route.replace(/\{(\w+)\}/, (_, name) => encode(path[name]));
  return call(stack, `${address}?${search.join('&')}`, {token, body, headers});
}

/** A member with one of everything, in each of which `word` appears, in their own book or their household's. */
export async function furnishedMember(stack, {host, inHousehold} = {}) {
  await stack.loadProducts([{barcode: BARCODE, name: '牛乳'}]);
  const word = `w${randomUUID().slice(0, 8)}`;
  const email = `${word}@example.com`;
  const signIn = await stack.authorise(email);
  const {body: session} = await call(stack, 'POST /auth/session', {
    body: signIn,
  });
  const own = {
    ...session,
    word,
    displayName: `n${randomUUID().slice(0, 8)}`,
    code: host?.issuedCode,
    email,
    signIn,
    today: dayInJapan(stack.clock.now()),
    picture: new Blob([await newPicture().png().toBuffer()]),
    cardNumber: newTestCard(),
    lineId: randomUUID(),
    recurringId: randomUUID(),
    uploadId: randomUUID(),
    version: 1,
    async make(route, more) {
      const {status, body} = await send(stack, own.accessToken, route, {
        headers: own.headers,
        ...samplesFor(own)[route],
        ...more,
      });
      expect({route, refusal: status < 300 ? null : body}).toEqual({
        route,
        refusal: null,
      });
      own.householdId = body.founderId ? body.id : own.householdId;
      return body;
    },
    async makeEveryCall() {
      own.signIn = await stack.authorise(email);
      own.code = (await furnishedMember(stack)).issuedCode;
      for (const route of ROUTES) {
        await own.make(route);
      }
    },
    async upload() {
      ({key: own.photoKey, imageHash: own.imageHash} = await own.make(
        'POST /media',
        {query: {uploadId: own.uploadId}},
      ));
    },
  };
  await own.make(host ? 'POST /households/join' : 'POST /households');
  own.headers = inHousehold ? {[BOOK_HEADER]: own.householdId} : {};
  ({id: own.invitationId, code: own.issuedCode} = await own.make(
    'POST /household/invitations',
  ));
  own.firstCursor = (await own.make('GET /changes')).cursor;
  await own.make('POST /card/link');
  await own.make('PUT /profile');
  own.categoryId = (await own.make('POST /categories')).id;
  own.budgetId = (await own.make('PUT /budgets')).id;
  own.importId = (await own.make('POST /imports')).id;
  await own.make('POST /imports/{id}/entries');
  await own.make('PUT /recurring/{id}');
  await own.upload();
  own.entryId = (await own.make('POST /entries')).entry.id;
  const {body} = samplesFor(own)['POST /entries'];
  const plain = {source: 'manual', categoryId: null, lines: []};
  await own.make('POST /entries', {
    body: {...body, ...plain, receiptImageKey: null},
  });
  own.movableId = body.id;
  await own.upload();
  return own;
}

/** The path to every value in a request, nested ones too, with that value. */
export const fieldsOf = (value, at = []) =>
  Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(
    ([key, inner]) => [
      {at: [...at, key], value: inner},
      ...fieldsOf(inner, [...at, key]),
    ],
  );

export const withField = (whole, [key, ...rest], value) =>
  key === undefined
    ? value
    : Object.assign(Array.isArray(whole) ? [...whole] : {...whole}, {
        [key]: withField(whole[key], rest, value),
      });

import {v4 as uuid} from 'uuid';

export const TODAY = '2027-03-10';
export const MARCH = {from: '2027-03-01', to: '2027-03-31'};
export const FEBRUARY = {from: '2027-02-01', to: '2027-02-28'};

export const item = (name, unitPriceYen, rest = {}) => ({
  id: uuid(),
  role: 'item',
  name,
  barcode: null,
  quantity: 1,
  unitPriceYen,
  categoryId: uuid(),
  taxRate: null,
  parentLineId: null,
  ocrConfidence: null,
  nameSource: 'ocr',
  ...rest,
});

export const manual = (rest = {}) => ({
  kind: 'expense',
  source: 'manual',
  date: TODAY,
  storeName: null,
  totalYen: 500,
  categoryId: null,
  memo: '',
  refund: false,
  payment: null,
  counting: 'ordinary',
  lines: [],
  ...rest,
});

export const receipt = (rest = {}) =>
  manual({
    source: 'receipt',
    storeName: 'みどり商店',
    totalYen: 526,
    lines: [item('牛乳', 198), item('洗剤', 328)],
    ...rest,
  });

export const newCategory = (name = 'ねこ') => ({
  id: uuid(),
  kind: 'expense',
  name,
  icon: 'paw',
});

/** Its first entry falls on the 27th of this month. */
export const rentRule = (categoryId, rest = {}) => ({
  kind: 'expense',
  amountYen: 80_000,
  categoryId,
  storeName: null,
  memo: '家賃',
  dayOfMonth: 27,
  startMonth: '2027-03',
  endMonth: null,
  ...rest,
});

/** Adds a manual entry straight to the server. */
export const addManual = async (api, rest = {}) =>
  (await api.addEntry({id: uuid(), ...manual(rest)})).entry;

/** Edits an entry straight on the server. */
export const edit = (api, entry, change) =>
  api.changeEntry(entry.id, {
    ...entry,
    operationId: uuid(),
    baseVersion: entry.version,
    ...change,
  });

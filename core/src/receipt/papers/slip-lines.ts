import {totalFrame} from '../field-frames';
import {BARE_ITEM, type ReadLine} from '../reading';
import type {Row} from '../rows/row';
import {wordsOf, type RowKind} from '../rows/row-kind';
import type {Taken} from '../sums/baskets';
import type {Settlement} from '../sums/settle';

// The numbers of a bay or a machine, which look like prices.
const MOST_STRAY_NUMBERS = 2;
const FIELD_LABEL = /金額$|支払い?額?$|領収|^料?金$|^現[金計]$/;

// The 但し書き, where a 領収書 says what it is for.
const PURPOSE =
  /^(?:但し?書?き?|ただし)[\s、,.:]*(.*?)\s*(?:と\s?して.*|上記.*)?$|^(.{2,20}?)\s*として(?:$|[\s、。上正領])/;

// What the rest of a slip gives away. The first that matches decides.
const TRADES: [name: string, sign: RegExp][] = [
  ['お薬代', /調剤(?:技術|基本|費)|薬学管理|薬局[^]*(?:調剤|薬剤料)/],
  ['診療費', /診療|[初再]診|保険点数|負担割合/],
  ['駐車料金', /駐車(?:料|時間)|[入出]庫|パ[ー-]キング|駐車場$/m],
  ['駐輪料金', /駐輪/],
  ['通行料金', /通行料|料金所|高速道路|有料道路/],
  ['チャージ', /チャ[ー-]ジ金?額|^(?:.{0,2}内容:?)?チャ[ー-]ジ/m],
  ['定期券', /定期券/],
  ['乗車券', /乗車券|特急券|きっぷ|切符|円区間/],
  ['運賃', /運賃|タクシ[ー-]|車両番号|無線番号|乗車料/],
  ['宿泊料', /宿泊/],
  ['入場料', /(?:入[場館園]|観覧)[料券]/],
  ['飲食代', /飲食/],
  ['カード利用', /売上票|カ[ー-]ドご?利用/],
];

function purposeIn(rows: readonly Row[]): string | undefined {
  const purposes = rows.flatMap(({text}, at) => {
    const [found, after, before] = PURPOSE.exec(text) ?? [];
    const purpose = after ?? before;
    // The word alone heads what follows it, unless the space was left blank.
    const next = rows[at + 1]?.name ?? '';
    return found ? purpose || (/[代料費]$/.test(next) ? next : '') : [];
  });
  return purposes
    .map(purpose => purpose.replace(/^[(「]|[)」]$/g, ''))
    .find(({length}) => length > 1);
}

const tradeIn = (rows: readonly Row[]) => {
  const text = rows.map(row => row.text.replace(/\s/g, '')).join('\n');
  return TRADES.find(([, sign]) => sign.test(text))?.[0];
};

/** The one line of a paper that prints a total and no item. Null for any other. */
export function slipLines({
  rows,
  taken,
  totalYen,
  isBalanced,
}: Settlement): ReadLine[] | null {
  const has = (kind: RowKind) =>
    rows.some(row => row.kind === kind && row.amount);
  // A till also prints an only item's price on the row under its name.
  const mayBeItem = taken.some(
    ({row, yen}) => yen === totalYen && row.name === '',
  );
  const isItemised = has('subtotal') || (mayBeItem && has('total'));
  if (
    totalYen === null ||
    taken.length > MOST_STRAY_NUMBERS ||
    (mayBeItem && has('subtotal') && has('total'))
  ) {
    return null;
  }
  const name = purposeIn(rows) ?? (isItemised ? undefined : tradeIn(rows));
  const totalAt = rows.findIndex(({amount}) => amount?.yen === totalYen);
  const isNoItem = ({row, yen}: Taken) =>
    yen === totalYen
      ? FIELD_LABEL.test(wordsOf(row.label)) || (!!name && row.name === '')
      : !!name &&
        !isBalanced &&
        (row.amount.form !== 'money' || (yen > totalYen && row.at > totalAt));
  if (!taken.every(isNoItem)) {
    return null;
  }
  return [
    {
      ...BARE_ITEM,
      amountYen: totalYen,
      frame: totalFrame(rows, totalYen),
      ...(name ? {name, confidence: 1} : {doubt: 'name_missing'}),
    },
  ];
}

import {validated} from '@tsumoreshi/core/api/api-error';
import {barcode as barcodeSchema} from '@tsumoreshi/core/api/fields';
import {priceQuerySchema, searchQuerySchema} from '@tsumoreshi/core/api/search';
import {purchasesOf} from '@tsumoreshi/core/search/purchases';
import {searchEntries} from '@tsumoreshi/core/search/search-entries';
import {allOf, entriesOf} from './book';
import {pageOf} from './pages';
import {POINT_RULES} from './point-calls';
import type {Calls} from './records';
import {checked} from './refusals';

const FAQ = [
  {
    id: 'earning',
    ja: {
      question: 'ポイントはいつたまりますか？',
      answer: `毎月${POINT_RULES.firstEarningDay}日から、1日1回たまります。`,
    },
    en: {
      question: 'When do I earn points?',
      answer: `Once a day, from day ${POINT_RULES.firstEarningDay} of each month.`,
    },
  },
  {
    id: 'products',
    ja: {
      question: '商品が見つからないのはなぜですか？',
      answer: '商品の一覧にないバーコードもあります。',
    },
    en: {
      question: 'Why is a product not found?',
      answer: 'Some barcodes are not in the product list.',
    },
  },
];

export const lookUpCalls: Calls<
  'listFaq' | 'lookUpProduct' | 'search' | 'listPurchases'
> = ({book}, {products}) => ({
  listFaq: async language =>
    FAQ.map((item, at) => ({id: item.id, order: at + 1, ...item[language]})),

  async lookUpProduct(scanned) {
    const barcode = validated(barcodeSchema, scanned);
    const name = products.get(barcode);
    return name ? {barcode, name} : null;
  },

  async search(query) {
    const {
      cursor,
      exclude = [],
      ...criteria
    } = checked(searchQuerySchema, query);
    const found = searchEntries(
      entriesOf(book).filter(({id}) => !exclude.includes(id)),
      criteria,
      allOf(book, 'category'),
    );
    const {items, nextCursor} = pageOf(found.matches, cursor);
    return {...found, matches: items, nextCursor};
  },

  listPurchases: async query =>
    purchasesOf(entriesOf(book), checked(priceQuerySchema, query)),
});

import type {StarterKey} from '../../book/starter-categories';
import {tradeOf} from '../../categoriser/shop-kind';
import {LIMITS} from '../../limits';
import {chainNamed} from '../../receipt/store/identify-shop';
import {tradeInName} from '../../receipt/store/trades';
import {withoutBranch} from '../../receipt/store/wording';
import {outlineOf} from '../../receipt/text/outline';
import {clipText} from '../../text';
import {
  BILL_WORDS,
  BILLERS,
  CHAIN_READINGS,
  WORDS_WITH_SMALL_KANA,
} from './payees';

interface Shop {
  /** As a person would write it. */
  name: string;
  /** That name without its branch. */
  chain: string;
  starter: StarterKey | undefined;
}

interface Spelling {
  name: string;
  outline: string;
  /** A short one counts only as a whole word. */
  isLong: boolean;
  starter?: StarterKey;
}

const WEB_ADDRESS = /^(?:(?:co|jp|com|japan|inc)\b[ .]*)+/i;
const SAME_WORD = /^(?:[a-z]{2}|[ァ-ー]{2}|[ぁ-ん]{2})$/i;

const spellingsOf = (texts: string[], starter?: StarterKey): Spelling[] =>
  texts.map(text => ({
    name: texts[0] ?? '',
    outline: outlineOf(text),
    isLong: text.length >= (/^\w/.test(text) ? 7 : 4),
    starter,
  }));

const longestFirst = (spellings: Spelling[]) =>
  spellings.sort((a, b) => b.outline.length - a.outline.length);

function buildLists() {
  const lists: typeof BILLERS = [...BILLERS, [undefined, CHAIN_READINGS]];
  const words = new Map(
    WORDS_WITH_SMALL_KANA.split(/\s/).map(word => [
      word.replace(/[ァィゥェォッャュョ]/g, small =>
        String.fromCharCode(small.charCodeAt(0) + 1),
      ),
      word,
    ]),
  );
  return {
    payees: longestFirst(
      lists.flatMap(([starter, list]) =>
        list
          .split(',')
          .flatMap(entry => spellingsOf(entry.trim().split('/'), starter)),
      ),
    ),
    words,
    anyWord: new RegExp([...words.keys()].join('|'), 'g'),
  };
}

// Built for the first statement, so that it adds nothing to start-up.
let lists: ReturnType<typeof buildLists> | undefined;

/** The name with its usual spelling in place of the one that it starts with. */
function respelt(name: string, spellings: Spelling[]) {
  const outline = outlineOf(name);
  const spelling = spellings.find(one => outline.startsWith(one.outline));
  if (!spelling) {
    return undefined;
  }
  let end = spelling.outline.length;
  while (
    outlineOf(name.slice(0, end)).length < spelling.outline.length ||
    name[end] === 'ー'
  ) {
    end += 1;
  }
  if (!spelling.isLong && SAME_WORD.test(name.slice(end - 1, end + 1))) {
    return undefined;
  }
  const rest = name
    .slice(end)
    .replace(/^[ ・.*/-]+/, '')
    .replace(WEB_ADDRESS, '');
  return {...spelling, whole: `${spelling.name} ${rest}`.trim()};
}

/** PayPay writes `chain - branch`, and many branches repeat their chain. */
function joined(name: string): string {
  const [chain = '', ...rest] = name.split(' - ');
  const branch = rest.join(' ');
  return branch && outlineOf(branch).includes(outlineOf(chain))
    ? branch
    : `${chain} ${branch}`.trim();
}

/** What a shop's plain name from a statement tells. */
export function shopOf(plain: string): Shop {
  const {payees, words, anyWord} = (lists ??= buildLists());
  const written = joined(plain).replace(anyWord, one => words.get(one) ?? one);
  const payee = respelt(written, payees);
  const chain = chainNamed(payee?.whole ?? written);
  const known =
    payee ??
    respelt(written, longestFirst(spellingsOf(chain?.spellings ?? [])));
  const name = clipText(known?.whole ?? written, LIMITS.nameLength).trim();
  const kind = chain?.kind ?? tradeInName(name);
  const bill = BILL_WORDS.find(([pattern]) => pattern.test(name))?.[1];
  return {
    name,
    chain: known?.name ?? withoutBranch(name),
    starter: payee?.starter ?? bill ?? (kind && tradeOf(kind).usual),
  };
}

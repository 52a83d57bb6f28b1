import type {EntryContent} from '@tsumoreshi/core/api/entries';
import {lineYen} from '@tsumoreshi/core/api/lines';
import {formatYen} from '@tsumoreshi/core/money';
import {dequal} from 'dequal/lite';
import {useTranslation} from 'react-i18next';
import {useBook} from '../../context/book.context';
import {useDateText} from '../../hooks/use-date-text';
import {usePeople} from '../../hooks/use-household';
import {icons} from '../../locales/en/icons';
import type {SettingValues} from '../../sync/outbox/operation';

const LINES_SHOWN = 6;

/** Every field that two phones can disagree about. */
type Fields = Required<Omit<EntryContent, 'source'>> &
  SettingValues['category'] &
  Pick<SettingValues['budget'], 'amountYen'> &
  SettingValues['book'] &
  Omit<SettingValues['recurring'], 'amountYen' | 'categoryId'>;

type Texts = {
  [Field in keyof Fields]: [
    label: string,
    text: (value: Fields[Field]) => string | null,
  ];
};

const isIcon = (name: string): name is keyof typeof icons => name in icons;

/** A version's fields in words: those in which it differs from the other, or its main ones if the other is deleted. */
export function useFieldTexts(
  version: Partial<Fields>,
  other: Partial<Fields> | null,
) {
  const {t} = useTranslation();
  const {categoryOf} = useBook();
  const dateText = useDateText();
  const people = usePeople();
  const asIs = (text: string | null) => text;
  const yesOrNo = (on: boolean) =>
    t(on ? 'unsent.fields.yes' : 'unsent.fields.no');
  const day = (value: number) => t('transfer.recurring.onDay', {day: value});
  const category = (id: string | null) =>
    categoryOf(id, version.kind ?? 'expense').label;

  function linesText(lines: Fields['lines']) {
    const own = lines.filter(
      line => !other?.lines?.some(one => dequal(one, line)),
    );
    return [
      t('common.items', {
        count: lines.filter(({role}) => role === 'item').length,
      }),
      ...own
        .slice(0, LINES_SHOWN)
        .map(
          line =>
            `${line.name} ${formatYen(lineYen(line))} · ${category(line.categoryId)}`,
        ),
      ...(own.length > LINES_SHOWN
        ? [t('unsent.more', {count: own.length - LINES_SHOWN})]
        : []),
    ].join('\n');
  }

  const medicalText = (details: Fields['medical']) =>
    details
      .map(({qualifies, person, kind, reimbursedYen}) =>
        qualifies
          ? [
              person || t('medical.noPerson'),
              t(`medical.kinds.${kind}`),
              t('medical.lessReimbursed', {yen: formatYen(reimbursedYen)}),
            ].join(' · ')
          : t('medical.leftOut'),
      )
      .join('\n');

  const texts: Texts = {
    name: [t('settings.categories.name'), asIs],
    totalYen: [t('common.amount'), formatYen],
    amountYen: [
      t('common.amount'),
      yen => (yen ? formatYen(yen) : t('settings.budgets.none')),
    ],
    date: [t('common.date'), dateText.full],
    storeName: [t('common.store'), asIs],
    kind: [t('common.type'), kind => t(`common.${kind}`)],
    categoryId: [t('common.category'), category],
    memo: [t('common.memo'), asIs],
    refund: [t('common.refund'), yesOrNo],
    payment: [t('common.payment'), way => way && t(`common.payments.${way}`)],
    payerId: [
      t(`household.payer.${version.kind ?? 'expense'}`),
      payerId => people.find(({id}) => id === payerId)?.name ?? null,
    ],
    counting: [t('common.counting'), way => t(`common.countings.${way}`)],
    lines: [t('entry.lines.title'), linesText],
    medical: [t('medical.title'), medicalText],
    icon: [
      t('unsent.fields.icon'),
      icon => (isIcon(icon) ? t(`icons.${icon}`) : icon),
    ],
    hidden: [t('settings.categories.hide'), yesOrNo],
    dayOfMonth: [t('transfer.recurring.day'), day],
    onHoliday: [
      t('transfer.recurring.onHoliday'),
      move => t(`transfer.recurring.holidayMoves.${move}`),
    ],
    startMonth: [t('transfer.recurring.start'), dateText.month],
    endMonth: [
      t('transfer.recurring.end'),
      month => month && dateText.month(month),
    ],
    monthStartDay: [t('settings.monthStart.title'), day],
  };

  function rowOf<Field extends keyof Fields>(field: Field) {
    const value: Fields[Field] | undefined = version[field];
    const isPlain =
      !value ||
      dequal(value, []) ||
      field === 'kind' ||
      value === 'ordinary' ||
      value === 'keep';
    const rival: Fields[Field] | undefined = other?.[field];
    if (value === undefined || (other ? dequal(value, rival) : isPlain)) {
      return [];
    }
    const [label, textOf] = texts[field];
    const text = textOf(value);
    // Having no category reads the same as Uncategorised.
    return field === 'categoryId' &&
      rival !== undefined &&
      text === textOf(rival)
      ? []
      : [{label, text: text || t('unsent.fields.empty')}];
  }

  return (Object.keys(texts) as (keyof Fields)[]).flatMap(rowOf);
}

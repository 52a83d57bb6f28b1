import type {MonthKey} from '@tsumoreshi/core/dates';
import {periodMonth} from '@tsumoreshi/core/periods';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/notice';
import {useDateText} from '../../../hooks/use-date-text';
import {useErrorText} from '../../../hooks/use-error-text';
import {Offline} from '../../../middleware/backend-errors';
import type {Span} from '../use-span';

/** What a screen can go without. `ahead` is only the entries dated in periods to come. */
const COSTS = ['totals', 'ahead', 'comparison'] as const;

function missingRuns({periods, states}: Span) {
  const runs: {from: MonthKey; to: MonthKey}[] = [];
  periods.forEach((period, at) => {
    if (states[at] === 'unavailable') {
      const to = periodMonth(period);
      const run = states[at - 1] === 'unavailable' ? runs.pop() : undefined;
      runs.push({from: run?.from ?? to, to});
    }
  });
  return runs;
}

interface Props {
  /** Each under what the screen goes without if part of it is missing. */
  spans: Partial<Record<(typeof COSTS)[number], Span>>;
}

/** Names the periods that could not be fetched, if there are any. */
export function MissingNotice({spans}: Props) {
  const {t} = useTranslation();
  const {month} = useDateText();
  const errorText = useErrorText();
  const failed = COSTS.flatMap(cost => {
    const span = spans[cost];
    return span?.state === 'unavailable' ? {...span, cost} : [];
  });
  if (!failed[0]) {
    return null;
  }

  const {error} = failed[0];
  const losses = failed.map(span =>
    t(`reports.missing.${span.cost}`, {
      months: missingRuns(span)
        .map(({from, to}) =>
          from === to
            ? month(to)
            : t('common.dates.range', {from: month(from), to: month(to)}),
        )
        .join(t('common.listSeparator')),
    }),
  );
  const cause =
    error instanceof Offline ? t('reports.missing.connect') : errorText(error);

  return (
    <Notice
      icon="cloud-offline-outline"
      message={[...losses, cause].join('\n')}
      action={{
        label: t('common.retry'),
        onPress: () => Promise.all(failed.map(({refetch}) => refetch())),
      }}
    />
  );
}

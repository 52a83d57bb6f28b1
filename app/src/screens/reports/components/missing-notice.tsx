import {periodMonth} from '@tsumoreshi/core/periods';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/notice';
import {useDateText} from '../../../hooks/use-date-text';
import {useErrorText} from '../../../hooks/use-error-text';
import {Offline} from '../../../middleware/backend-errors';
import type {Span} from '../use-span';

interface Props {
  span: Span;
  /** What the screen goes without. */
  costs: 'totals' | 'comparison';
}

/** Names the periods of a span that could not be fetched, if there are any. */
export function MissingNotice({span, costs}: Props) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const errorText = useErrorText();
  const {periods, state, states, error, refetch} = span;
  if (state !== 'unavailable') {
    return null;
  }

  const runs: {from: string; to: string}[] = [];
  periods.forEach((period, at) => {
    if (states[at] === 'unavailable') {
      const to = dateText.month(periodMonth(period));
      const run = states[at - 1] === 'unavailable' ? runs.pop() : undefined;
      runs.push({from: run?.from ?? to, to});
    }
  });
  const months = runs
    .map(run => (run.from === run.to ? run.to : t('common.dates.range', run)))
    .join(t('reports.missing.and'));
  const cause =
    error instanceof Offline ? t('reports.missing.connect') : errorText(error);

  return (
    <Notice
      icon="cloud-offline-outline"
      message={`${t(`reports.missing.${costs}`, {months})}\n${cause}`}
      action={{label: t('common.retry'), onPress: refetch}}
    />
  );
}

import {formatYen} from '@tsumoreshi/core/money';
import type {Measure, Summary} from '@tsumoreshi/core/reports/summary';
import {useTranslation} from 'react-i18next';
import {measureName} from './components/measure-looks';

/** A change in words, as a screen reader says it. Null where nothing is compared. */
export function useChangeText() {
  const {t} = useTranslation();
  return (changeYen: number | null | undefined) => {
    if (changeYen === 0) {
      return t('reports.change.same');
    }
    return changeYen
      ? t(changeYen > 0 ? 'reports.change.more' : 'reports.change.less', {
          yen: formatYen(Math.abs(changeYen)),
        })
      : null;
  };
}

/** "Spending ¥9,000, ¥500 less" */
export function useMeasureText() {
  const {t} = useTranslation();
  const changeText = useChangeText();
  return ({yen, changeYen}: Summary, measure: Measure) =>
    [
      `${t(measureName(measure))} ${formatYen(yen[measure])}`,
      changeText(changeYen?.[measure]),
    ]
      .filter(Boolean)
      .join(', ');
}

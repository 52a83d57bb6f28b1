import {formatYen} from '@tsumoreshi/core/money';
import type {Comparison} from '@tsumoreshi/core/reports/comparison';
import {MEASURES, type Summary} from '@tsumoreshi/core/reports/summary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {useMeasureText} from '../use-change-text';
import {Change} from './change';
import {ComparedWith} from './compared-with';
import {measureName, measureTone} from './measure-looks';
import {SpecialNote} from './special-note';

interface Props {
  summary: Summary & {comparison: Comparison<unknown> | null};
  /** Whether the figures take the special entries in. */
  special: 'within' | 'apart';
}

/** Spending, income and their balance, each with its change. */
export function SummaryCard({summary, special}: Props) {
  const {t} = useTranslation();
  const measureText = useMeasureText();
  const {yen, changeYen, comparison} = summary;
  return (
    <Card hero className="px-4 py-1">
      {MEASURES.map((measure, at) => (
        <View
          key={measure}
          className={`py-2 ${at > 0 ? 'border-t border-rule' : ''}`}>
          <View
            accessible
            role="group"
            aria-label={measureText(summary, measure)}
            className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="action" tone="muted">
              {t(measureName(measure))}
            </AppText>
            <View className="grow items-end">
              <AppText
                variant="figure"
                tone={measureTone(measure, yen[measure])}>
                {formatYen(yen[measure])}
              </AppText>
              <Change yen={changeYen?.[measure]} measure={measure} />
            </View>
          </View>
          {measure !== 'balance' && (
            <View className="items-end">
              <SpecialNote
                kind={measure}
                yen={summary.special[`${measure}Yen`]}
                counted={special}
              />
            </View>
          )}
        </View>
      ))}
      <ComparedWith
        comparison={comparison}
        className="border-t border-rule py-2 text-center"
      />
    </Card>
  );
}

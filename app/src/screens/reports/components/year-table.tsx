import {kind as kindSchema} from '@tsumoreshi/core/api/fields';
import {formatYen} from '@tsumoreshi/core/money';
import {periodMonth} from '@tsumoreshi/core/periods';
import {MEASURES} from '@tsumoreshi/core/reports/summary';
import type {YearPeriod} from '@tsumoreshi/core/reports/year';
import {useTranslation} from 'react-i18next';
import {Pressable, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {useDateText} from '../../../hooks/use-date-text';
import {useAppNavigation} from '../../../navigations/stack';
import {useMeasureText} from '../use-change-text';
import {Change} from './change';
import {measureName, measureTone} from './measure-looks';
import {SpecialNote} from './special-note';

// What a third of a small phone's row holds: -¥9,999,999.
const CHARACTERS_IN_A_COLUMN = 11;

interface RowProps {
  figures: YearPeriod;
  isMissing: boolean;
  /** False where the amounts are too long for columns, and stand one above another. */
  abreast: boolean;
}

function PeriodRow({figures, isMissing, abreast}: RowProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dateText = useDateText();
  const measureText = useMeasureText();
  const {period, yen, changeYen, special} = figures;
  const month = periodMonth(period);
  const told = isMissing
    ? [t('reports.missing.short')]
    : MEASURES.map(measure => measureText(figures, measure));

  return (
    <Pressable
      role="button"
      aria-label={[dateText.month(month), ...told].join('. ')}
      onPress={() =>
        navigation.popTo('Tabs', {
          screen: 'History',
          params: {day: period.from},
        })
      }
      className="min-h-11 flex-row items-center border-t border-rule px-1 py-1.5 active:opacity-60">
      <AppText variant="action" className="min-w-8">
        {dateText.monthName(month)}
      </AppText>
      {isMissing ? (
        <AppText variant="note" tone="muted" className="flex-1 text-right">
          {t('reports.missing.short')}
        </AppText>
      ) : (
        <View className="flex-1 items-end">
          <View className={abreast ? 'w-full flex-row' : 'w-full pl-3'}>
            {MEASURES.map(measure => (
              <View
                key={measure}
                className={
                  abreast ? 'flex-1' : 'flex-row flex-wrap items-center'
                }>
                {!abreast && (
                  <AppText variant="label" tone="muted">
                    {t(measureName(measure))}
                  </AppText>
                )}
                <View className="grow items-end">
                  <AppText
                    variant="action"
                    tone={measureTone(measure, yen[measure])}>
                    {formatYen(yen[measure])}
                  </AppText>
                  <Change yen={changeYen?.[measure]} />
                </View>
              </View>
            ))}
          </View>
          {kindSchema.options.map(kind => (
            <SpecialNote
              key={kind}
              kind={kind}
              yen={special[`${kind}Yen`]}
              counted="within"
            />
          ))}
        </View>
      )}
    </Pressable>
  );
}

interface Props {
  periods: YearPeriod[];
  /** For each period, whether the phone lacks it. */
  missing: boolean[];
}

/** A row for each period that has entries, or may have. A press shows it in History. */
export function YearTable({periods, missing}: Props) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const abreast = periods
    .flatMap(({yen, changeYen}) =>
      [yen, changeYen ?? {}].flatMap(Object.values<number>),
    )
    .every(yen => formatYen(yen).length * fontScale <= CHARACTERS_IN_A_COLUMN);

  return (
    <View>
      {abreast && (
        <View aria-hidden className="flex-row pb-1 pl-9 pr-1">
          {MEASURES.map(measure => (
            <AppText
              key={measure}
              variant="label"
              tone="muted"
              className="flex-1 text-right">
              {t(measureName(measure))}
            </AppText>
          ))}
        </View>
      )}
      {periods.map((figures, at) => {
        const isMissing = !!missing[at];
        return (
          (isMissing || !figures.isEmpty) && (
            <PeriodRow
              key={at}
              figures={figures}
              isMissing={isMissing}
              abreast={abreast}
            />
          )
        );
      })}
      {periods.some(({changeYen}) => changeYen) && (
        <AppText
          variant="note"
          tone="muted"
          className="border-t border-rule py-2 text-center">
          {t('reports.year.against')}
        </AppText>
      )}
    </View>
  );
}

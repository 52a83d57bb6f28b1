import {kind as kindSchema} from '@tsumoreshi/core/api/fields';
import type {YearPeriod} from '@tsumoreshi/core/reports/year';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Icon} from '../../../components/icon';
import {usePalette} from '../../../context/palette.context';
import {BAR_COLOURS, measureName} from './measure-looks';
import {PeriodBars} from './period-bars';

interface Props {
  periods: YearPeriod[];
  /** For each period, whether the phone lacks it. */
  missing: boolean[];
}

/** Each period's spending beside its income. The rows beneath it say the same to a screen reader. */
export function YearChart({periods, missing}: Props) {
  const {t} = useTranslation();
  const palette = usePalette();
  const columns = periods.map(({yen}) =>
    kindSchema.options.map(kind => ({
      yen: yen[kind],
      hex: palette[BAR_COLOURS[kind]],
    })),
  );

  return (
    <View aria-hidden className="gap-2">
      <PeriodBars
        columns={columns}
        tallestYen={Math.max(1, ...columns.flat().map(({yen}) => yen))}>
        {missing.map((isMissing, at) => (
          <View key={at} className="flex-1 items-center justify-end gap-1.5">
            {isMissing && (
              <Icon name="cloud-offline-outline" tone="muted" size={16} />
            )}
            <AppText variant="tag" tone="muted" maxFontSizeMultiplier={1.2}>
              {at + 1}
            </AppText>
          </View>
        ))}
      </PeriodBars>
      <View className="flex-row justify-center gap-4">
        {kindSchema.options.map(kind => (
          <View key={kind} className="flex-row items-center gap-1">
            <Icon name="square" size={12} tone={BAR_COLOURS[kind]} />
            <AppText variant="note" tone="muted">
              {t(measureName(kind))}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

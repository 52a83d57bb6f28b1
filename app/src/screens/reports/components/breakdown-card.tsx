import {kind as kindSchema, type Kind} from '@tsumoreshi/core/api/fields';
import type {Scope} from '@tsumoreshi/core/book/totals';
import {formatYen} from '@tsumoreshi/core/money';
import type {Period} from '@tsumoreshi/core/periods';
import {breakdownOf} from '@tsumoreshi/core/reports/breakdown';
import type {Comparison} from '@tsumoreshi/core/reports/comparison';
import {useMemo, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/card';
import {EmptyState} from '../../../components/empty-state';
import {Segments} from '../../../components/segments';
import {useAppSelector} from '../../../features/store';
import type {BookEntry} from '../../../models/book-entry';
import {KIND_LOOKS} from '../../history/components/kind-looks';
import {useGroupings, type ShownGroup} from '../use-groupings';
import {ComparedWith} from './compared-with';
import {LegendControls} from './legend-controls';
import {LegendRow} from './legend-row';
import {Ring} from './ring';

interface BreakdownProps {
  entries: readonly BookEntry[];
  comparison: Comparison<BookEntry> | null;
  kind: Kind;
  scope: Scope;
  /** The period or year that the entries are of. */
  days: Period;
}

function Breakdown({entries, comparison, kind, scope, days}: BreakdownProps) {
  const {t} = useTranslation();
  const order = useAppSelector(({preferences}) => preferences.legendOrder);
  const groupings = useGroupings(kind, scope, days);
  const [chosen, setChosen] = useState(0);
  const grouping = groupings[chosen] ?? groupings[0];
  const {legend, slices, totalYen} = useMemo(
    () => breakdownOf(entries, grouping, comparison, order),
    [entries, grouping, comparison, order],
  );
  const open = ({id}: ShownGroup) => grouping.open?.(id);

  if (legend.length === 0) {
    return (
      <EmptyState
        icon="pie-chart-outline"
        tone="muted"
        message={t(`reports.breakdown.none.${kind}`)}
      />
    );
  }
  return (
    <>
      <Ring
        slices={slices}
        label={t(KIND_LOOKS[kind].name)}
        total={formatYen(totalYen)}
        onOpen={open}
      />
      <LegendControls
        groupings={groupings}
        chosen={groupings.indexOf(grouping)}
        onChoose={setChosen}
      />
      <ComparedWith
        comparison={comparison}
        className="border-t border-rule py-1.5 text-right"
      />
      <View role="group" aria-label={grouping.label}>
        {legend.map(figure => (
          <LegendRow
            key={figure.group.id}
            {...figure}
            kind={kind}
            onPress={grouping.open && (() => open(figure.group))}
          />
        ))}
      </View>
    </>
  );
}

type Props = PropsWithChildren<BreakdownProps & {onKind: (kind: Kind) => void}>;

/** The ring with its total, and the legend. Children go beside the choice of spending or income. */
export function BreakdownCard({onKind, children, ...breakdown}: Props) {
  const {t} = useTranslation();
  return (
    <Card hero className="px-3 pb-1 pt-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Segments
            label={t('reports.breakdown.kind')}
            options={kindSchema.options.map(value => ({
              value,
              label: t(KIND_LOOKS[value].name),
            }))}
            value={breakdown.kind}
            onChange={onKind}
          />
        </View>
        {children}
      </View>
      <Breakdown {...breakdown} />
    </Card>
  );
}

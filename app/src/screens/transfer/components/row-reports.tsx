import type {ImportPlan} from '@tsumoreshi/core/csv/plan';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/app-text';
import {Notice} from '../../../components/notice';
import {GroupRow, RowGroup} from '../../../components/row-group';
import {LIMIT_FIGURES} from '../../../locales/limit-figures';
import {GrowingGroup} from './growing-group';

interface Props {
  plan: ImportPlan;
}

const ICONS = {
  known: 'checkmark-done-outline',
  transfer: 'swap-horizontal-outline',
  balance: 'calculator-outline',
  top_up: 'add-circle-outline',
  points: 'star-outline',
  borrowing: 'cash-outline',
  note: 'reader-outline',
  zero: 'remove-circle-outline',
  repeated: 'copy-outline',
  shortened: 'cut-outline',
  converted: 'globe-outline',
  negative_income: 'swap-vertical-outline',
  barcode_dropped: 'barcode-outline',
} as const;

const NUMBERS_SHOWN = 8;

function RowCount({count}: {count: number}) {
  const {t} = useTranslation();
  return <AppText variant="action">{t('transfer.rows', {count})}</AppText>;
}

export function UnreadableRows({plan: {unreadable}}: Props) {
  const {t} = useTranslation();
  return (
    unreadable.length > 0 && (
      <>
        <Notice
          status="warning"
          message={t('transfer.import.unreadable', {count: unreadable.length})}
        />
        <GrowingGroup
          title={t('transfer.import.unreadableTitle')}
          items={unreadable}
          atFirst={5}>
          {({code, place: {row, column, value}}) => (
            <GroupRow
              key={row}
              icon="warning-outline"
              tone="warning"
              title={t('transfer.import.row', {row})}
              note={
                t(`transfer.import.rowFaults.${code}`, LIMIT_FIGURES) +
                (column ? `\n${column}: ${value || '—'}` : '')
              }
            />
          )}
        </GrowingGroup>
      </>
    )
  );
}

export function SkippedRows({plan}: Props) {
  const {t} = useTranslation();
  const reasons = [['known', plan.knownRows] as const, ...plan.skipped].filter(
    ([, count]) => count > 0,
  );
  return (
    reasons.length > 0 && (
      <RowGroup title={t('transfer.import.skippedTitle')}>
        {reasons.map(([reason, count]) => (
          <GroupRow
            key={reason}
            icon={ICONS[reason]}
            tone="muted"
            title={t(`transfer.import.skipped.${reason}`)}
            trailing={<RowCount count={count} />}
          />
        ))}
      </RowGroup>
    )
  );
}

export function AdjustedRows({plan: {adjusted}}: Props) {
  const {t} = useTranslation();
  return (
    adjusted.size > 0 && (
      <RowGroup title={t('transfer.import.adjustedTitle')}>
        {[...adjusted].map(([adjustment, rows]) => (
          <GroupRow
            key={adjustment}
            icon={ICONS[adjustment]}
            title={t(`transfer.import.adjusted.${adjustment}`)}
            note={t('transfer.import.row', {
              row:
                rows.slice(0, NUMBERS_SHOWN).join(', ') +
                (rows.length > NUMBERS_SHOWN ? '…' : ''),
            })}
            trailing={<RowCount count={rows.length} />}
          />
        ))}
      </RowGroup>
    )
  );
}

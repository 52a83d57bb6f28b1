import type {BookedPurchase} from '@tsumoreshi/core/api/imports';
import type {LeftOut} from '@tsumoreshi/core/csv/plan';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {SwitchRow} from '../../../components/switch-row';
import {useDateText} from '../../../hooks/use-date-text';
import {lettingIn, type ImportJob} from '../../../sync/transfer/preview-import';
import {GrowingGroup} from './growing-group';

const ICONS = {
  receipt: 'receipt-outline',
  recurring: 'repeat-outline',
  manual: 'copy-outline',
} as const;

const originOf = (twin: BookedPurchase) =>
  twin.recurringId ? 'recurring' : twin.source;

interface RowProps {
  left: LeftOut;
  on: boolean;
  onChange: (on: boolean) => void;
}

function LeftOutRow({left: {fileEntry, twin, reason}, ...toggle}: RowProps) {
  const {t} = useTranslation();
  const {full, short} = useDateText();
  const name =
    fileEntry.storeName ||
    fileEntry.category?.name ||
    t(`common.${fileEntry.kind}`);
  const yen = formatYen(
    fileEntry.refund ? -fileEntry.totalYen : fileEntry.totalYen,
  );
  const inBook =
    twin &&
    t(`transfer.import.twinIs.${originOf(twin)}`, {
      entry: [short(twin.date), twin.storeName].filter(Boolean).join(' '),
    });
  return (
    <SwitchRow
      icon={
        reason === 'twin'
          ? ICONS[twin ? originOf(twin) : 'manual']
          : 'trash-outline'
      }
      tone={toggle.on ? undefined : 'muted'}
      title={`${name}  ${yen}`}
      note={[full(fileEntry.date), inBook].filter(Boolean).join('\n')}
      {...toggle}
    />
  );
}

interface Props {
  job: ImportJob;
  reason: LeftOut['reason'];
  onChange: (job: ImportJob) => void;
}

/** The purchases that are left out for one reason, each with a switch that lets it in. */
export function LeftOutList({job, reason, onChange}: Props) {
  const {t} = useTranslation();
  const all = job.offered.leftOut.filter(left => left.reason === reason);
  const areAllIn = all.every(left => job.letIn.has(left));
  const count = all.length;

  function set(changed: LeftOut[], on: boolean) {
    const letIn = new Set(job.letIn);
    changed.forEach(left => (on ? letIn.add(left) : letIn.delete(left)));
    onChange(lettingIn(job, letIn));
  }

  return (
    count > 0 && (
      <GrowingGroup
        title={t(`transfer.import.leftOut.${reason}.title`, {entries: count})}
        lead={
          <>
            <AppText variant="note" tone="muted">
              {t(`transfer.import.leftOut.${reason}.about`)}
            </AppText>
            {count > 1 && (
              <Button
                small
                variant="outline"
                label={t(`transfer.import.${areAllIn ? 'addNone' : 'addAll'}`)}
                onPress={() => set(all, !areAllIn)}
              />
            )}
          </>
        }
        items={all}
        atFirst={10}>
        {left => (
          <LeftOutRow
            key={left.fileEntry.rowKeys[0]}
            left={left}
            on={job.letIn.has(left)}
            onChange={on => set([left], on)}
          />
        )}
      </GrowingGroup>
    )
  );
}

import type {Kind} from '@tsumoreshi/core/api/fields';
import {doubtedLines} from '@tsumoreshi/core/editing/doubts';
import {
  withCategory,
  putLine,
  removeLine,
  withScan,
  type LinesChange,
} from '@tsumoreshi/core/editing/lines';
import type {DraftLine} from '@tsumoreshi/core/receipt/draft';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CategoryChips} from '../../../components/category-picker';
import {Sheet} from '../../../components/sheet';
import {useToast} from '../../../context/toast.context';
import {BarcodeScannerModal} from '../lens/barcode-scanner.modal';
import type {LineAction} from './line-row';
import {LineModal} from './line.modal';

export type LineTask =
  {action: LineAction; line: DraftLine} | {action: 'allCategories'};

interface Props {
  task: LineTask;
  lines: readonly DraftLine[];
  kind: Kind;
  onChange: (change: LinesChange) => void;
  onRemove: (line: DraftLine) => void;
  onTask: (next: LineTask | null) => void;
}

/** The sheet or the scanner that a tap in the line editor opens. */
export function LineTaskModal({
  task,
  lines,
  kind,
  onChange,
  onRemove,
  onTask,
}: Props) {
  const {t} = useTranslation();
  const toast = useToast();
  const [naming, setNaming] = useState(false);
  const close = () => onTask(null);

  function finish(change: LinesChange) {
    onChange(change);
    close();
  }

  if (task.action === 'allCategories') {
    return (
      <Sheet
        icon="pricetags-outline"
        title={t('entry.lines.allCategories')}
        onClose={close}>
        <CategoryChips
          kind={kind}
          value={null}
          onChange={id => finish(all => withCategory(all, id))}
        />
      </Sheet>
    );
  }

  const {action, line} = task;
  if (action === 'category') {
    return (
      <Sheet icon="pricetags-outline" title={line.name} onClose={close}>
        <CategoryChips
          kind={kind}
          value={line.categoryId}
          onChange={categoryId =>
            finish(all =>
              withCategory(all, categoryId, ({id}) => id === line.id),
            )
          }
        />
      </Sheet>
    );
  }
  // From a doubted line, the editor goes on to the next doubt.
  const walks = action === 'edit' && line.doubt !== null;
  function goOn(rest: readonly DraftLine[]) {
    const [next] = walks ? doubtedLines(rest) : [];
    onTask(next ? {action, line: next} : null);
  }
  const editor = (
    <LineModal
      line={line}
      lines={lines}
      kind={kind}
      doubtsLeft={walks ? doubtedLines(putLine(lines, line)).length : 0}
      onDone={edited => {
        onChange(all => putLine(all, edited));
        goOn(putLine(lines, edited));
      }}
      onRemove={() => {
        onRemove(line);
        goOn(removeLine(lines, line.id));
      }}
      onClose={close}
    />
  );
  if (action === 'edit') {
    return editor;
  }
  return (
    <BarcodeScannerModal
      lineName={line.name}
      onEditName={() => setNaming(true)}
      onClose={close}
      onScan={scan => {
        const scanned = withScan(line, scan);
        onChange(all => putLine(all, scanned));
        if (scan.name === null) {
          onTask({action, line: scanned});
        } else {
          close();
          toast({message: t('entry.barcode.found', {name: scan.name})});
        }
      }}>
      {naming && editor}
    </BarcodeScannerModal>
  );
}

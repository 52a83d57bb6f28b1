import type {FlashListRef} from '@shopify/flash-list';
import type {Kind} from '@tsumoreshi/core/api/fields';
import {doubtedLines} from '@tsumoreshi/core/editing/doubts';
import {
  isNameDoubted,
  newLine,
  removeLine,
  restoreLine,
  type LinesChange,
} from '@tsumoreshi/core/editing/lines';
import {LIMITS} from '@tsumoreshi/core/limits';
import type {DraftLine} from '@tsumoreshi/core/receipt/draft';
import {useCallback, useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, View} from 'react-native';
import {v4 as uuid} from 'uuid';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {Icon} from '../../../components/icon';
import {SectionHeading} from '../../../components/section-heading';
import {STATUS_LOOKS} from '../../../components/status';
import {useBook} from '../../../context/book.context';
import {useToast} from '../../../context/toast.context';
import {LineList} from './line-list';
import type {LinePlace} from './line-parts';
import {LineRow, type LineAction} from './line-row';
import {LineTaskModal, type LineTask} from './line-task.modal';
import {UndoStrip} from './undo-strip';

export type LineEditorRef = FlashListRef<DraftLine>;

interface Removal {
  line: DraftLine;
  before: readonly DraftLine[];
}

interface Props {
  title: string;
  lines: readonly DraftLine[];
  kind: Kind;
  /** Where a new line starts. Without one, it follows the last item. */
  categoryId?: string | null;
  onChange: (change: LinesChange) => void;
  /** One more action on all the lines. */
  tool?: ReactNode;
  /** The rest of the form, which scrolls with the lines. */
  above: ReactNode;
  below: ReactNode;
  ref: Ref<LineEditorRef>;
}

export function LineEditor({
  title,
  lines,
  kind,
  categoryId,
  onChange,
  tool,
  above,
  below,
  ref,
}: Props) {
  const {t} = useTranslation();
  const {categoryOf} = useBook();
  const toast = useToast();
  const [task, setTask] = useState<LineTask | null>(null);
  // Newest first. They outlast other edits, since the next doubt's editor covers Undo.
  const [[removal, ...earlierRemovals], setRemovals] = useState<Removal[]>([]);
  const items = lines.filter(line => line.role === 'item');
  const inDoubt = doubtedLines(lines);
  const [firstInDoubt] = inDoubt;
  const doubtLook =
    STATUS_LOOKS[inDoubt.every(isNameDoubted) ? 'info' : 'warning'];

  const onAction = useCallback((action: LineAction, line: DraftLine) => {
    Keyboard.dismiss();
    setTask({action, line});
  }, []);

  function remove(line: DraftLine) {
    onChange(now => removeLine(now, line.id));
    setRemovals(earlier => [{line, before: lines}, ...earlier]);
  }

  const rowOf = useCallback(
    (line: DraftLine, place: LinePlace) => (
      <LineRow
        line={line}
        category={categoryOf(line.categoryId, kind)}
        onAction={onAction}
        {...place}
      />
    ),
    [categoryOf, kind, onAction],
  );

  function add() {
    if (lines.length >= LIMITS.linesPerEntry) {
      return toast({
        status: 'warning',
        message: t('errors.fields.tooMany', {limit: LIMITS.linesPerEntry}),
      });
    }
    const category = categoryOf(
      categoryId ?? items.at(-1)?.categoryId ?? null,
      kind,
    );
    onAction('edit', newLine(uuid(), category.id));
  }

  return (
    <>
      <LineList
        ref={ref}
        lines={lines}
        rowOf={rowOf}
        above={
          <>
            {above}
            <View className="min-h-9 flex-row flex-wrap items-center justify-end">
              <View className="min-w-16 grow">
                <SectionHeading title={title}>
                  {firstInDoubt && (
                    <Pressable
                      role="button"
                      onPress={() => onAction('edit', firstInDoubt)}
                      className={`min-h-11 flex-row items-center gap-1 rounded-full pl-4 pr-2.5 active:opacity-60 ${doubtLook.tint}`}>
                      <AppText variant="action" tone={doubtLook.tone}>
                        {t('entry.lines.toCheck', {count: inDoubt.length})}
                      </AppText>
                      <Icon
                        name="chevron-forward"
                        tone={doubtLook.tone}
                        size={16}
                      />
                    </Pressable>
                  )}
                </SectionHeading>
              </View>
              <View className="-mr-3 max-w-full flex-row flex-wrap justify-end">
                {tool}
                {items.length > 1 && (
                  <Button
                    small
                    variant="quiet"
                    label={t('entry.lines.allCategories')}
                    onPress={() => setTask({action: 'allCategories'})}
                  />
                )}
              </View>
            </View>
          </>
        }
        below={
          <>
            <Button
              small
              variant="outline"
              icon="add"
              label={t('entry.lines.add')}
              onPress={add}
            />
            {below}
          </>
        }
      />
      {removal && (
        <UndoStrip
          lineName={removal.line.name}
          onClose={() => setRemovals([])}
          onUndo={() => {
            setRemovals(earlierRemovals);
            onChange(now => restoreLine(now, removal.before, removal.line.id));
          }}
        />
      )}
      {task && (
        <LineTaskModal
          task={task}
          lines={lines}
          kind={kind}
          onChange={onChange}
          onRemove={remove}
          onTask={setTask}
        />
      )}
    </>
  );
}

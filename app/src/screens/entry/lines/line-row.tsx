import {isNameDoubted} from '@tsumoreshi/core/editing/lines';
import type {DraftLine} from '@tsumoreshi/core/receipt/draft';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {IconButton} from '../../../components/button';
import {Icon} from '../../../components/icon';
import type {ShownCategory} from '../../../context/book.context';
import {CardSlice, LineMark, LineText, type LinePlace} from './line-parts';

export type LineAction = 'edit' | 'category' | 'scan';

interface Props extends LinePlace {
  line: DraftLine;
  category: ShownCategory;
  onAction: (action: LineAction, line: DraftLine) => void;
}

/** Any doubt marks the row's edge. Only a doubted amount, which would make the book wrong, tints it. */
export const LineRow = memo(function Row({
  line,
  category,
  onAction,
  ...place
}: Props) {
  const {t} = useTranslation();
  const {role, name, doubt, barcode} = line;
  const labelOf = (action: string) => t('entry.lines.action', {action, name});
  const mark = <LineMark line={line} category={category} />;
  const nameDoubted = isNameDoubted(line);
  const amountDoubt = nameDoubted ? null : doubt;
  return (
    <CardSlice {...place}>
      <View className={amountDoubt ? 'bg-amber/10' : 'bg-card'}>
        {doubt && (
          <View className="absolute inset-y-2 left-0 w-[3px] rounded-r-full bg-amber" />
        )}
        <View className="flex-row items-center">
          {role === 'item' ? (
            <Pressable
              role="button"
              aria-label={labelOf(t('common.category'))}
              onPress={() => onAction('category', line)}
              className="active:opacity-60">
              {mark}
            </Pressable>
          ) : (
            mark
          )}
          <Pressable
            role="button"
            accessibilityHint={t('entry.lines.edit')}
            onPress={() => onAction('edit', line)}
            className="min-h-12 flex-1 justify-center py-1.5 active:opacity-60">
            <LineText
              line={line}
              category={category}
              note={nameDoubted ? t('forms.paper.checkName') : undefined}>
              {amountDoubt && (
                <View className="flex-row items-center gap-1">
                  <Icon name="warning" tone="warning" size={14} />
                  <AppText variant="tag" tone="warning" className="flex-1">
                    {t(`entry.doubts.line.${amountDoubt}`)}
                  </AppText>
                </View>
              )}
            </LineText>
          </Pressable>
          <View className="w-12 pl-1">
            {role === 'item' && (
              <IconButton
                icon={barcode ? 'barcode' : 'barcode-outline'}
                tone={nameDoubted ? 'link' : 'muted'}
                label={labelOf(t('entry.barcode.scan'))}
                onPress={() => onAction('scan', line)}
              />
            )}
          </View>
        </View>
      </View>
    </CardSlice>
  );
});

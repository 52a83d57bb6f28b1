import type {DraftLine} from '@tsumoreshi/core/receipt/draft';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {IconButton} from '../../../components/button';
import {Icon} from '../../../components/icon';
import type {ShownCategory} from '../../../context/book.context';
import {CardSlice, LineMark, LineText, type LinePlace} from './line-parts';

export type LineAction = 'edit' | 'category' | 'scan' | 'remove';

interface Props extends LinePlace {
  line: DraftLine;
  category: ShownCategory;
  onAction: (action: LineAction, line: DraftLine) => void;
}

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
  return (
    <CardSlice {...place}>
      <View className={doubt ? 'bg-amber/10' : 'bg-card'}>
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
            <LineText line={line} category={category} />
          </Pressable>
          <View className="w-11">
            {role === 'item' && (
              <IconButton
                icon={barcode ? 'barcode' : 'barcode-outline'}
                label={labelOf(t('entry.barcode.scan'))}
                className="pl-2"
                onPress={() => onAction('scan', line)}
              />
            )}
          </View>
          <IconButton
            icon="close-outline"
            tone="muted"
            label={labelOf(t('entry.lines.remove'))}
            onPress={() => onAction('remove', line)}
          />
        </View>
        {doubt && (
          <View className="flex-row items-center gap-1 pb-2 pl-12 pr-3">
            <Icon name="warning" tone="warning" size={14} />
            <AppText variant="tag" tone="warning" className="flex-1">
              {t(`entry.doubts.line.${doubt}`)}
            </AppText>
          </View>
        )}
      </View>
    </CardSlice>
  );
});

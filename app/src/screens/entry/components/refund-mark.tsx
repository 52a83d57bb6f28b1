import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon} from '../../../components/icon';
import {ErrorNotice} from '../../../components/notice';
import {GroupRow, RowGroup} from '../../../components/row-group';
import {useEntryActions} from '../../../hooks/use-entry-actions';
import type {BookEntry} from '../../../models/book-entry';

export function RefundMark({entry}: {entry: BookEntry}) {
  const {t} = useTranslation();
  const actions = useEntryActions();
  const mark = useMutation({
    mutationFn: (refund: boolean) => actions.change(entry, {...entry, refund}),
  });
  return (
    <View className="gap-2">
      <RowGroup>
        <Pressable
          role="checkbox"
          aria-checked={entry.refund}
          onPress={() => mark.mutate(!entry.refund)}
          className="active:opacity-60">
          <GroupRow
            icon="arrow-undo-outline"
            tone="success"
            title={t('entry.detail.markRefund')}
            note={t('entry.manual.refundNote')}
            trailing={
              <Icon
                name={entry.refund ? 'checkbox' : 'square-outline'}
                tone={entry.refund ? 'link' : 'muted'}
                size={26}
              />
            }
          />
        </Pressable>
      </RowGroup>
      <ErrorNotice error={mark.error} />
    </View>
  );
}

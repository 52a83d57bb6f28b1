import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/button';
import {Dialog} from '../../../components/dialog';
import {ErrorNotice} from '../../../components/notice';
import {useEntryActions} from '../../../hooks/use-entry-actions';
import type {BookEntry} from '../../../models/book-entry';
import {useAppNavigation} from '../../../navigations/stack';

/** What can be done with a refused entry besides editing it. One that never arrived is discarded by deleting it. */
export function FailedActions({entry}: {entry: BookEntry}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const actions = useEntryActions();
  const [asking, setAsking] = useState(false);
  const settle = useMutation({
    async mutationFn(way: 'resend' | 'discard') {
      setAsking(false);
      await (way === 'resend'
        ? actions.change(entry, entry)
        : actions.discard(entry));
      // Either way nothing is left under this id.
      if (entry.failure?.code === 'entry_deleted') {
        navigation.goBack();
      }
    },
  });

  return (
    <>
      <View className="flex-row gap-2">
        <Button
          small
          variant="outline"
          icon="refresh"
          label={t('entry.detail.resend')}
          busy={settle.isPending}
          className="flex-1"
          onPress={() => settle.mutate('resend')}
        />
        {entry.version !== null && (
          <Button
            small
            variant="outline"
            label={t('entry.detail.discardChange')}
            className="flex-1"
            onPress={() => setAsking(true)}
          />
        )}
      </View>
      <ErrorNotice error={settle.error} />
      {asking && (
        <Dialog
          icon="arrow-undo-outline"
          title={t('entry.detail.discardTitle')}
          message={t('entry.detail.discardNote')}
          confirm={{
            label: t('common.discard.confirm'),
            danger: true,
            onPress: () => settle.mutate('discard'),
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

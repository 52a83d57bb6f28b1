import {formatYen} from '@tsumoreshi/core/money';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../context/toast.context';
import type {BookEntry} from '../models/book-entry';
import {UNDO_WINDOW_MS} from '../sync/entries/undo-holds';
import {useEntryActions} from './use-entry-actions';
import {useErrorText} from './use-error-text';

/** Deletes an entry and offers Undo in a toast. Resolves to whether it was deleted; a failure is shown, not thrown. */
export function useDeleteEntry(): (entry: BookEntry) => Promise<boolean> {
  const {t} = useTranslation();
  const actions = useEntryActions();
  const toast = useToast();
  const errorText = useErrorText();

  return useCallback(
    async entry => {
      try {
        const {undo} = await actions.remove(entry);
        toast({
          message: t('entry.detail.deleted'),
          subject:
            `${entry.storeName ?? ''} ${formatYen(entry.totalYen)}`.trim(),
          shownMs: UNDO_WINDOW_MS,
          action: {
            label: t('common.undo'),
            onPress: () =>
              undo().catch(() =>
                toast({status: 'danger', message: t('entry.detail.notUndone')}),
              ),
          },
        });
        return true;
      } catch (error) {
        toast({status: 'danger', message: errorText(error)});
        return false;
      }
    },
    [actions, errorText, t, toast],
  );
}

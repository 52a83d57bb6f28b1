import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../components/icon';
import {useDeleteEntry} from '../../../hooks/use-delete-entry';
import type {BookEntry} from '../../../models/book-entry';
import {useAppNavigation} from '../../../navigations/stack';

export interface RowAction {
  name: string;
  label: string;
  icon: IconName;
  fill: string;
  run: (entry: BookEntry) => void;
}

export function useRowActions(): RowAction[] {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const deleteEntry = useDeleteEntry();
  return useMemo(
    () => [
      {
        name: 'edit',
        label: t('common.edit'),
        icon: 'create-outline',
        fill: 'bg-accent',
        run: entry => navigation.navigate('EntryEdit', {entryId: entry.id}),
      },
      {
        name: 'delete',
        label: t('common.delete'),
        icon: 'trash-outline',
        fill: 'bg-alarm',
        run: deleteEntry,
      },
    ],
    [deleteEntry, navigation, t],
  );
}

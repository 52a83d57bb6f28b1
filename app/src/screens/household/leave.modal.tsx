import {useMutation} from '@tanstack/react-query';
import type {Household} from '@tsumoreshi/core/api/households';
import {currentPeople} from '@tsumoreshi/core/book/writes/households';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/notice';
import {GroupRow, RowGroup} from '../../components/row-group';
import {Sheet} from '../../components/sheet';
import {useSync} from '../../context/sync.context';
import {useToast} from '../../context/toast.context';
import {useUnsent} from '../../hooks/use-unsent';
import {useExportOffer} from './use-export-offer';

/** The last person cannot leave, only delete. */
export const wayOutOf = (household: Household) =>
  currentPeople(household).length > 1
    ? ({way: 'leave', icon: 'exit-outline'} as const)
    : ({way: 'delete', icon: 'trash-outline'} as const);

interface Props {
  household: Household;
  onClose: () => void;
}

export function LeaveModal({household, onClose}: Props) {
  const {t} = useTranslation(undefined, {keyPrefix: 'household'});
  const {books, householdActions, memberId} = useSync();
  const toast = useToast();
  const exporting = useExportOffer(onClose);
  const {count} = useUnsent(household.id);
  const {way, icon} = wayOutOf(household);
  const [founder, successor] = currentPeople(household);
  const leaving = useMutation({
    mutationFn: householdActions[way],
    onSuccess() {
      const {ending} = books.get();
      if (!ending?.kept && !ending?.dropped) {
        books.dismissEnding();
      }
      toast({message: t(`${way}.done`)});
    },
  });

  return (
    <Sheet
      icon={icon}
      title={t(`${way}.title`)}
      error={leaving.error}
      confirm={{
        label: t(`${way}.confirm`),
        danger: true,
        busy: leaving.isPending,
        onPress: leaving.mutate,
      }}
      onClose={onClose}>
      {count > 0 && <Notice status="warning" message={t('unsent', {count})} />}
      <RowGroup>
        <GroupRow
          icon="book-outline"
          tone="danger"
          title={t(`${way}.book`)}
          note={t(`${way}.bookNote`)}
        />
        <GroupRow
          icon="receipt-outline"
          tone="success"
          title={t(`${way}.entries`)}
          note={t(`${way}.entriesNote`)}
        />
        {successor && founder?.id === memberId && (
          <GroupRow
            icon="key-outline"
            title={t('leave.successor', {name: successor.name})}
          />
        )}
        <GroupRow
          icon="share-outline"
          title={exporting.label}
          onPress={exporting.onPress}
        />
      </RowGroup>
    </Sheet>
  );
}

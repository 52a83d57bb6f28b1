import {dayInJapan} from '@tsumoreshi/core/dates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/button';
import {Dialog} from '../../components/dialog';
import {ErrorNotice} from '../../components/notice';
import {GroupRow, RowGroup} from '../../components/row-group';
import {Sheet} from '../../components/sheet';
import {useBook} from '../../context/book.context';
import {useDateText} from '../../hooks/use-date-text';
import {useUnlinkCard} from '../../hooks/use-profile';
import {useAppNavigation} from '../../navigations/stack';

export function LinkedCardModal({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dateText = useDateText();
  const {cardNumberMasked, cardLinkedAt} = useBook().profile;
  const unlink = useUnlinkCard();
  const [asking, setAsking] = useState(false);

  function replace() {
    onClose();
    navigation.navigate('CardLink');
  }

  return (
    <Sheet
      icon="card-outline"
      title={t('settings.card.title')}
      onClose={onClose}>
      {cardLinkedAt !== null && (
        <RowGroup>
          <GroupRow
            icon="checkmark-circle-outline"
            tone="success"
            title={cardNumberMasked}
            note={t('settings.card.since', {
              date: dateText.full(dayInJapan(new Date(cardLinkedAt))),
            })}
          />
        </RowGroup>
      )}
      <Button
        variant="outline"
        icon="swap-horizontal"
        label={t('settings.card.replace')}
        onPress={replace}
      />
      <Button
        variant="quietDanger"
        icon="unlink-outline"
        label={t('settings.card.unlink')}
        className="-mt-2"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          icon="unlink-outline"
          title={t('settings.card.unlinkTitle')}
          message={t('settings.card.unlinkMessage')}
          confirm={{
            label: t('settings.card.unlinkConfirm'),
            danger: true,
            busy: unlink.isPending,
            onPress: () => unlink.mutate(undefined, {onSuccess: onClose}),
          }}
          onClose={() => setAsking(false)}>
          <ErrorNotice error={unlink.error} />
        </Dialog>
      )}
    </Sheet>
  );
}

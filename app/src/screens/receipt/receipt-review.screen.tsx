import {correctionsOf} from '@tsumoreshi/core/receipt/corrections';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '../../components/button';
import {Dialog} from '../../components/dialog';
import {ErrorNotice, Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {useToast} from '../../context/toast.context';
import type {Draft} from '../../features/draft.slice';
import {useAppSelector} from '../../features/store';
import {useEntryActions} from '../../hooks/use-entry-actions';
import {useAppNavigation} from '../../navigations/stack';
import {ReceiptForm} from '../entry/forms/receipt-form';
import {useReceiptCheck} from '../entry/forms/use-receipt-check';
import {useSaving} from '../entry/forms/use-saving';
import {PhotoThumbnail} from '../entry/photo/photo-thumbnail';
import {AlreadyBooked} from './components/already-booked';
import {ReviewBar} from './components/review-bar';
import {useDraft} from './use-draft';

function Review({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const actions = useEntryActions();
  const toast = useToast();
  const {change, drop} = useDraft();
  const unstored = useAppSelector(state => state.draftUnstored);
  const [discarding, setDiscarding] = useState(false);
  const {entryId, photoName, date} = draft;

  const saving = useSaving(
    async content => {
      await actions.add({
        id: entryId,
        content,
        photoName,
        corrections: correctionsOf(draft),
      });
      drop();
    },
    ({source}) => {
      if (source === 'receipt') {
        return navigation.replace('RegistrationResult', {entryId});
      }
      toast({message: t('entry.review.keptAsManual')});
      navigation.replace('EntryDetail', {entryId});
    },
  );
  const check = useReceiptCheck(draft, saving.save);

  function discard() {
    setDiscarding(false);
    drop();
    navigation.goBack();
  }

  return (
    <Screen
      back
      title={t('entry.review.title')}
      scrolls={false}
      actions={
        <IconButton
          icon="trash-outline"
          tone="white"
          label={t('entry.draft.discard')}
          disabled={saving.busy}
          onPress={() => setDiscarding(true)}
        />
      }
      footer={
        <>
          {unstored && !saving.error && (
            <Notice status="warning" message={t('entry.draft.unstored')} />
          )}
          <ErrorNotice error={saving.error} />
          <ReviewBar
            draft={draft}
            busy={saving.busy}
            onChange={change}
            onRegister={() => check.saveAs('receipt')}
          />
        </>
      }>
      <ReceiptForm
        canBecomeManual
        fields={draft}
        check={check}
        onChange={change}
        notice={date !== null && <AlreadyBooked draft={draft} date={date} />}
        photo={
          <>
            <PhotoThumbnail owner={{photoName, receiptImageKey: null}} />
            <Button
              small
              variant="quiet"
              label={t('entry.camera.retake')}
              className="-mb-2.5"
              onPress={() => navigation.replace('ReceiptCamera')}
            />
          </>
        }
      />
      {discarding && (
        <Dialog
          icon="trash-outline"
          title={t('entry.draft.discardTitle')}
          message={t('entry.draft.discardNote')}
          confirm={{
            label: t('common.discard.confirm'),
            danger: true,
            onPress: discard,
          }}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}

export function ReceiptReviewScreen() {
  const {draft} = useDraft();
  // A draft that has just been registered or discarded stays in view while the screen slides away.
  const [shown, setShown] = useState(draft);
  if (draft && draft !== shown) {
    setShown(draft);
  }
  return shown ? <Review draft={shown} /> : null;
}

import {receiptContent} from '@tsumoreshi/core/editing/receipt-content';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '../../components/button';
import {Dialog} from '../../components/dialog';
import {ErrorNotice, Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import type {Draft} from '../../features/draft.slice';
import {useAppSelector} from '../../features/store';
import {useAppNavigation} from '../../navigations/stack';
import {ReceiptForm} from '../entry/forms/receipt-form';
import {PhotoThumbnail} from '../entry/photo/photo-thumbnail';
import {AlreadyBooked} from '../entry/components/already-booked';
import {ReviewBar} from './components/review-bar';
import {TotalQuestionModal} from './components/total-question.modal';
import {useDraft} from './use-draft';
import {useNameLookUps} from './use-name-look-ups';
import {useRegistering} from './use-registering';

function Review({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {change, drop} = useDraft();
  const unstored = useAppSelector(state => state.draftUnstored);
  const [discarding, setDiscarding] = useState(false);
  const {entryId, photoName, date} = draft;
  const {check, saving, registerAs, question} = useRegistering(draft);
  useNameLookUps(draft.lines);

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
            onRegister={() => registerAs('receipt')}
          />
        </>
      }>
      <ReceiptForm
        fields={draft}
        check={check}
        onChange={change}
        onKeepAsManual={() => registerAs('manual')}
        notice={
          <>
            {draft.mayNotBeReceipt && (
              <Notice
                status="warning"
                icon="help-circle-outline"
                message={t('entry.review.mayNotBeReceipt')}
              />
            )}
            {date !== null && (
              <AlreadyBooked
                entryId={entryId}
                content={receiptContent(draft, 'receipt')}
              />
            )}
          </>
        }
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
      {question && <TotalQuestionModal draft={draft} {...question} />}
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

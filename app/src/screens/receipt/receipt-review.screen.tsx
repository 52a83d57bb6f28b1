import {givenBack} from '@tsumoreshi/core/editing/take-over';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '../../components/button';
import {ErrorNotice, Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {useSync} from '../../context/sync.context';
import {useDraft} from '../../hooks/use-drafts';
import type {Draft} from '../../models/draft';
import type {ScreenProps} from '../../models/routes';
import {useAppNavigation} from '../../navigations/stack';
import {ReceiptForm} from '../entry/forms/receipt-form';
import {PaperProvider} from '../entry/photo/paper.context';
import {PhotoThumbnail} from '../entry/photo/photo-thumbnail';
import {DiscardDraftModal} from '../pile/components/discard-draft.modal';
import {ReviewBar} from './components/review-bar';
import {TotalOnly} from './components/total-only';
import {TotalQuestionModal} from './components/total-question.modal';
import {TwinChoice} from './components/twin-choice';
import {useNameLookUps} from './use-name-look-ups';
import {useRegistering} from './use-registering';

function Review({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {drafts, memberId} = useSync();
  const {change, unstored} = useDraft(draft.entryId);
  const [discarding, setDiscarding] = useState(false);
  const {entryId, photoName} = draft;
  const {check, saving, registerAs, question, replacing} =
    useRegistering(draft);
  useNameLookUps(draft);

  return (
    <Screen
      back
      title={t('entry.review.title')}
      book={{
        isDestination: true,
        carry(categoryIds, bookKey) {
          change(givenBack);
          drafts.moveTo(entryId, bookKey, categoryIds);
        },
      }}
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
        fields={{payerId: memberId, ...draft}}
        check={check}
        onChange={change}
        onKeepAsManual={() => registerAs('manual')}
        tool={
          <TotalOnly
            draft={draft}
            onChange={changes => change(() => changes)}
          />
        }
        notice={
          <>
            {draft.mayNotBeReceipt && (
              <Notice
                status="warning"
                icon="help-circle-outline"
                message={t('entry.review.mayNotBeReceipt')}
              />
            )}
            {draft.joinDoubted && (
              <Notice
                status="warning"
                icon="cut-outline"
                message={t('pile.joinDoubted')}
              />
            )}
            <TwinChoice onChange={change} {...replacing} />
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
              onPress={() =>
                navigation.replace('ReceiptCamera', {retakes: entryId})
              }
            />
          </>
        }
      />
      {question && <TotalQuestionModal draft={draft} {...question} />}
      {discarding && (
        <DiscardDraftModal
          entryId={entryId}
          onClose={() => setDiscarding(false)}
          onDiscarded={navigation.goBack}
        />
      )}
    </Screen>
  );
}

export function ReceiptReviewScreen({route}: ScreenProps<'ReceiptReview'>) {
  const {draft} = useDraft(route.params.entryId);
  // A draft that has just been registered or discarded stays in view while the screen slides away.
  const [shown, setShown] = useState(draft);
  if (draft && draft !== shown) {
    setShown(draft);
  }
  return shown ? (
    <PaperProvider draft={shown}>
      <Review draft={shown} />
    </PaperProvider>
  ) : null;
}

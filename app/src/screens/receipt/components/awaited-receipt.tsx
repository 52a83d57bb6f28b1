import {isBlank} from '@tsumoreshi/core/pile/holds';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/button';
import {EmptyState} from '../../../components/empty-state';
import {ProgressBar} from '../../../components/progress-bar';
import {useSync} from '../../../context/sync.context';
import {usePileItem, useReadingProgress} from '../../../hooks/use-drafts';
import {isRead} from '../../../models/draft';
import {readAgain} from '../../../sync/drafts/read-drafts';
import {Waiting} from '../../entry/components/waiting';
import {LensCard} from '../../entry/lens/lens-parts';
import {DraftPicture} from '../../pile/components/draft-picture';

interface Props {
  entryId: string;
  onReview: () => void;
  onCancel: () => void;
}

function NoText({onReview, onCancel}: Props) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="scan-outline"
      tone="warning"
      title={t('entry.camera.noText')}
      message={t('entry.camera.noTextNote')}>
      <Button
        icon="camera-outline"
        label={t('entry.camera.retake')}
        onPress={onCancel}
      />
      <Button
        variant="outline"
        icon="create-outline"
        label={t('entry.camera.typeIt')}
        onPress={onReview}
      />
    </EmptyState>
  );
}

function Progress({entryId, onCancel}: Props) {
  const {t} = useTranslation();
  const {drafts} = useSync();
  const progress = useReadingProgress(entryId);
  const cancel = (
    <Button
      small
      variant="outline"
      label={t('common.cancel')}
      className="mt-1"
      onPress={onCancel}
    />
  );
  return progress === 'failed' ? (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      message={t('pile.notRead')}>
      <Button
        label={t('common.retry')}
        onPress={() => readAgain(drafts, entryId)}
      />
      {cancel}
    </EmptyState>
  ) : (
    <Waiting
      title={t('entry.camera.reading')}
      note={t('entry.camera.readingNote')}>
      {!!progress && (
        <ProgressBar thin label={t('entry.camera.reading')} share={progress} />
      )}
      {cancel}
    </Waiting>
  );
}

/** Stands in for the live picture while one receipt is read, and opens it when it has been. */
export function AwaitedReceipt(props: Props) {
  const item = usePileItem(props.entryId);
  const draft = item && isRead(item) ? item : undefined;
  const hasText = draft && !isBlank(draft);
  const review = useEffectEvent(props.onReview);

  useEffect(() => {
    if (hasText) {
      review();
    }
  }, [hasText]);

  return (
    <>
      {item && <DraftPicture item={item} fit="contain" />}
      <LensCard>
        {draft && !hasText ? <NoText {...props} /> : <Progress {...props} />}
      </LensCard>
    </>
  );
}

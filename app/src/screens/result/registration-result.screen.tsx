import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {EmptyState} from '../../components/empty-state';
import {EntryRow} from '../../components/entry-row';
import {RowGroup} from '../../components/row-group';
import {useDeleteEntry} from '../../hooks/use-delete-entry';
import {useEntry} from '../../hooks/use-entry';
import {useErrorText} from '../../hooks/use-error-text';
import {useRegistrations} from '../../hooks/use-registrations';
import type {ScreenProps} from '../../models/routes';
import {QueueNotice} from './components/queue-notice';
import {ResultNews} from './components/result-news';
import {ResultPage} from './components/result-page';

export function RegistrationResultScreen({
  navigation,
  route,
}: ScreenProps<'RegistrationResult'>) {
  const {t} = useTranslation();
  const {entryId} = route.params;
  const {entry} = useEntry(entryId);
  const state = useRegistrations()(entryId);
  const deleteEntry = useDeleteEntry();
  const errorText = useErrorText();
  const refund = entry?.refund ?? false;

  async function takeOut() {
    if (entry && (await deleteEntry(entry))) {
      navigation.goBack();
    }
  }

  return (
    <ResultPage mode="single" hasFailure={state.status === 'failed'}>
      {state.points ? (
        <ResultNews entryIds={[entryId]} outcome={state.points}>
          <Button
            variant="outline"
            icon="trash-outline"
            label={t('pile.result.takeOut')}
            onPress={takeOut}
          />
        </ResultNews>
      ) : (
        <Card hero aria-live="polite">
          {state.status === 'queued' && (
            <QueueNotice
              entryId={entryId}
              note={t(
                refund
                  ? 'entry.result.queuedRefundNote'
                  : 'entry.result.queuedNote',
              )}
            />
          )}
          {state.status === 'registered' && (
            <EmptyState
              icon={refund ? 'arrow-undo' : 'checkmark'}
              tone="success"
              title={refund ? t('entry.refund.saved') : undefined}
              message={t(
                refund ? 'entry.result.refundNote' : 'entry.result.booked',
              )}
            />
          )}
          {state.status === 'failed' && (
            <EmptyState
              icon="alert-circle-outline"
              tone="danger"
              title={t('entry.result.failed')}
              message={errorText(state.failure)}>
              <Button
                icon="create-outline"
                label={t('entry.detail.editAndResend')}
                onPress={() => navigation.navigate('EntryEdit', {entryId})}
              />
            </EmptyState>
          )}
        </Card>
      )}
      {entry && (
        <RowGroup title={state.points ? t('entry.result.booked') : undefined}>
          <Pressable
            role="button"
            onPress={() => navigation.replace('EntryDetail', {entryId})}
            className="active:opacity-60">
            <EntryRow entry={entry} />
          </Pressable>
        </RowGroup>
      )}
    </ResultPage>
  );
}

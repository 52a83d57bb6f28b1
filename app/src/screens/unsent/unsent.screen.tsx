import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/app-text';
import {EmptyState} from '../../components/empty-state';
import {Notice} from '../../components/notice';
import {RowGroup} from '../../components/row-group';
import {Screen} from '../../components/screen';
import {useSync} from '../../context/sync.context';
import {useOnline} from '../../hooks/use-online';
import {useUnsent} from '../../hooks/use-unsent';
import {keyOf, type Operation} from '../../sync/outbox/operation';
import {ChangeRow} from './components/change-row';
import {FailedChange} from './components/failed-change';
import {OtherBookNotice} from './components/other-book-notice';
import {SettleButtons} from './components/settle-buttons';

/** A restore can leave thousands, which are dealt with together. */
const ROWS_SHOWN = 50;

function ChangeList({
  title,
  operations,
}: {
  title: string;
  operations: Operation[];
}) {
  const {t} = useTranslation();
  const count = operations.length - ROWS_SHOWN;
  return (
    <RowGroup title={title}>
      {operations.slice(0, ROWS_SHOWN).map(operation => (
        <View key={keyOf(operation)}>
          <ChangeRow operation={operation} />
          {operation.state === 'failed' && (
            <View className="gap-2 px-3 pb-3">
              <FailedChange operation={operation} />
            </View>
          )}
        </View>
      ))}
      {count > 0 && (
        <AppText tone="muted" className="p-3 text-center">
          {t('unsent.more', {count})}
        </AppText>
      )}
    </RowGroup>
  );
}

/** Everything of the open book that has yet to reach the server, whatever its kind or month. */
export function UnsentScreen() {
  const {t} = useTranslation();
  const online = useOnline();
  const {book, sendAll} = useSync();
  const {count} = useUnsent();
  const {failed, offered, queued} = useUnsent(book.key);
  const sending = useMutation({mutationFn: sendAll});
  const sendNow = {
    label: t('unsent.sendNow'),
    busy: sending.isPending,
    onPress: sending.mutate,
  };
  return (
    <Screen back title={t('unsent.title')}>
      <OtherBookNotice />
      {offered.length > 0 && (
        <View className="gap-3">
          <Notice
            status="warning"
            message={t('unsent.restore.notice', {count: offered.length})}
          />
          <ChangeList title={t('unsent.restore.title')} operations={offered} />
          <AppText variant="note" tone="muted" className="px-1">
            {t('unsent.restore.note')}
          </AppText>
          <SettleButtons
            operations={offered}
            sendLabel={t('unsent.restore.send')}
            discard={{
              label: t('unsent.restore.discard'),
              title: t('unsent.restore.discardTitle'),
              message: t('unsent.restore.discardNote'),
            }}
          />
        </View>
      )}
      {failed.length > 0 && (
        <ChangeList title={t('unsent.failed')} operations={failed} />
      )}
      {queued.length > 0 && (
        <View className="gap-3">
          <ChangeList title={t('unsent.queued')} operations={queued} />
          <Notice
            message={t('unsent.queuedNote')}
            action={online ? sendNow : undefined}
          />
        </View>
      )}
      {count === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          tone="success"
          message={t('unsent.none')}
        />
      )}
    </Screen>
  );
}

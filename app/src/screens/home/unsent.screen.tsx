import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/empty-state';
import {ErrorNotice, Notice} from '../../components/notice';
import {RowGroup} from '../../components/row-group';
import {Screen} from '../../components/screen';
import {useUnsent} from '../../hooks/use-unsent';
import {EntryLink} from './components/entry-link';

/** Everything that has yet to reach the server, whatever its month. */
export function UnsentScreen() {
  const {t} = useTranslation();
  const {queued, failed} = useUnsent();
  return (
    <Screen back title={t('home.unsent.title')}>
      {failed.length > 0 && (
        <RowGroup title={t('home.unsent.failed')}>
          {failed.map(entry => (
            <View key={entry.id}>
              <EntryLink entry={entry} />
              <View className="px-3 pb-3">
                <ErrorNotice error={entry.failure} />
              </View>
            </View>
          ))}
        </RowGroup>
      )}
      {queued.length > 0 && (
        <>
          <RowGroup title={t('home.unsent.queued')}>
            {queued.map(entry => (
              <EntryLink key={entry.id} entry={entry} />
            ))}
          </RowGroup>
          <Notice message={t('home.unsent.queuedNote')} />
        </>
      )}
      {queued.length + failed.length === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          tone="success"
          message={t('home.unsent.none')}
        />
      )}
    </Screen>
  );
}

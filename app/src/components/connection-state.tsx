import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useSync} from '../context/sync.context';
import {useOnline} from '../hooks/use-online';
import {useRefresh} from '../hooks/use-refresh';
import {useUnsent} from '../hooks/use-unsent';
import {useAppNavigation} from '../navigations/stack';
import {AppText} from './app-text';
import {Icon, type IconName} from './icon';

function Pill({icon, text}: {icon: IconName; text: string}) {
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-black/25 px-2.5 py-1">
      <Icon name={icon} tone="white" size={16} />
      <AppText variant="tag" tone="white" maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}

/** Whether the phone is in touch with the server, and how many changes have yet to reach the server. */
export function ConnectionState() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const {refresh, refreshing} = useRefresh();
  const {behind} = useSync().books;
  const isBehind = useSyncExternalStore(behind.subscribe, behind.get);
  const {count, queued} = useUnsent();

  if (count > 0) {
    const waiting = online ? 'cloud-upload-outline' : 'cloud-offline-outline';
    return (
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Unsent')}
        className="min-h-11 justify-center px-1.5 active:opacity-70">
        <Pill
          icon={count > queued.length ? 'alert-circle' : waiting}
          text={t('common.unsent', {count})}
        />
      </Pressable>
    );
  }
  if (!online) {
    return (
      <View className="px-1.5">
        <Pill icon="cloud-offline-outline" text={t('common.offline')} />
      </View>
    );
  }
  // Also the way to refresh for those who cannot pull.
  return (
    <Pressable
      role="button"
      aria-label={t(isBehind ? 'unsent.behind' : 'common.allSent')}
      accessibilityHint={t('common.refresh')}
      aria-busy={refreshing}
      onPress={refresh}
      className="min-h-11 min-w-11 items-center justify-center px-1.5 active:opacity-70">
      {isBehind ? (
        <Pill icon="refresh" text={t('unsent.behind')} />
      ) : (
        <Icon
          name={refreshing ? 'sync-outline' : 'cloud-done-outline'}
          tone="white"
        />
      )}
    </Pressable>
  );
}

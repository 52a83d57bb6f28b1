import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useOnline} from '../hooks/use-online';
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

/** Whether the phone is online, and how many entries have yet to reach the server. */
export function ConnectionState() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const {queued, failed} = useUnsent();
  const count = queued.length + failed.length;

  if (count > 0) {
    const waiting = online ? 'cloud-upload-outline' : 'cloud-offline-outline';
    return (
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Unsent')}
        className="min-h-11 justify-center px-1.5 active:opacity-70">
        <Pill
          icon={failed.length > 0 ? 'alert-circle' : waiting}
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
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.allSent')}
      className="px-2.5">
      <Icon name="cloud-done-outline" tone="white" />
    </View>
  );
}

import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {Icon, type IconName} from '../../../components/icon';
import type {Action} from '../../../components/status';
import {useAppNavigation} from '../../../navigations/stack';

function BigButton({
  icon,
  label,
  main,
  onPress,
}: Action & {icon: IconName; main?: boolean}) {
  const tone = main ? 'white' : 'link';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`min-h-20 items-center justify-center gap-1 rounded-card p-2 active:opacity-70 ${main ? 'flex-[3] bg-accent' : 'flex-[2] bg-link/10'}`}>
      <Icon name={icon} tone={tone} size={28} />
      <AppText
        variant={main ? 'heading' : 'action'}
        tone={tone}
        className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

export function AddButtons() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card hero className="flex-row gap-2 p-2">
      <BigButton
        main
        icon="camera"
        label={t('common.scanReceipt')}
        onPress={() => navigation.navigate('ReceiptCamera')}
      />
      <BigButton
        icon="create-outline"
        label={t('common.manualEntry')}
        onPress={() => navigation.navigate('ManualEntry')}
      />
    </Card>
  );
}

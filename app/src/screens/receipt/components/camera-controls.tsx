import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Icon, type IconName} from '../../../components/icon';
import type {Action} from '../../../components/status';

function SideButton({icon, label, onPress}: Action & {icon: IconName}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="flex-1 items-center gap-1 active:opacity-60">
      <View className="h-11 w-11 items-center justify-center rounded-full bg-white/15">
        <Icon name={icon} tone="white" size={22} />
      </View>
      <AppText variant="tag" tone="white" className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

interface Props {
  busy: boolean;
  onCapture: () => void;
  onGallery: () => void;
  onManual: () => void;
}

export function CameraControls({busy, onCapture, onGallery, onManual}: Props) {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center px-2 py-5">
      <SideButton
        icon="images-outline"
        label={t('entry.camera.gallery')}
        onPress={onGallery}
      />
      <Pressable
        role="button"
        aria-label={t('entry.camera.shutter')}
        disabled={busy}
        onPress={onCapture}
        className="h-[76px] w-[76px] rounded-full border-4 border-white p-1 active:opacity-60">
        <View
          className={`flex-1 rounded-full ${busy ? 'bg-white/40' : 'bg-white'}`}
        />
      </Pressable>
      <SideButton
        icon="create-outline"
        label={t('common.manualEntry')}
        onPress={onManual}
      />
    </View>
  );
}

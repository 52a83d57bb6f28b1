import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Icon, type IconName} from '../../../components/icon';
import type {Action} from '../../../components/status';
import {useAnnouncement} from '../../../hooks/use-announcement';
import {usePile} from '../../../hooks/use-drafts';
import type {PileItem} from '../../../models/draft';
import {DraftPicture} from '../../pile/components/draft-picture';
import type {Scanning} from '../use-scanning';

const SIDE = 'flex-1 items-center gap-1 active:opacity-60';

function SideButton({
  icon,
  label,
  disabled,
  onPress,
}: Action & {icon: IconName; disabled?: boolean}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`${SIDE} ${disabled ? 'opacity-40' : ''}`}>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-white/15">
        <Icon name={icon} tone="white" size={22} />
      </View>
      <AppText variant="tag" tone="white" className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

/** The last photo and the count, which is also how a shot is seen to have been taken. */
function PileButton({top, scanning}: {top: PileItem; scanning: Scanning}) {
  const {t} = useTranslation();
  const count = usePile(pile => pile.length);
  const label = `${t('pile.camera.see')}: ${count}`;
  useAnnouncement(label);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={scanning.busy}
      onPress={scanning.openPile}
      className={SIDE}>
      <View>
        <View className="h-11 w-11 overflow-hidden rounded-card border-2 border-white bg-white/15">
          <DraftPicture item={top} fit="cover" />
        </View>
        <View className="absolute -right-3 -top-2 min-w-6 items-center rounded-full bg-accent px-1.5 py-0.5">
          <AppText variant="action" tone="white">
            {count}
          </AppText>
        </View>
      </View>
      <AppText variant="tag" tone="white" className="text-center">
        {t('pile.camera.see')}
      </AppText>
    </Pressable>
  );
}

interface Props {
  scanning: Scanning;
  onCapture: () => void;
  onManual: () => void;
}

function WayOut({scanning, onManual}: Omit<Props, 'onCapture'>) {
  const {t} = useTranslation();
  const top = usePile(pile => pile.at(-1));
  if (scanning.shots.length > 0) {
    return (
      <SideButton
        icon="checkmark"
        label={t('pile.camera.finish')}
        onPress={scanning.finishLong}
      />
    );
  }
  return top && scanning.mode === 'pile' ? (
    <PileButton top={top} scanning={scanning} />
  ) : (
    <SideButton
      icon="create-outline"
      label={t('common.manualEntry')}
      onPress={onManual}
    />
  );
}

export function CameraControls({scanning, onCapture, onManual}: Props) {
  const {t} = useTranslation();
  const {busy, mode, shots} = scanning;
  return (
    <View className="flex-row items-center px-2 pb-5 pt-2">
      {mode === 'long' ? (
        <SideButton
          icon="arrow-undo-outline"
          label={t('pile.camera.undo')}
          disabled={shots.length === 0}
          onPress={scanning.undoShot}
        />
      ) : (
        <SideButton
          icon="images-outline"
          label={t('entry.camera.gallery')}
          onPress={scanning.pick}
        />
      )}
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
      <WayOut scanning={scanning} onManual={onManual} />
    </View>
  );
}

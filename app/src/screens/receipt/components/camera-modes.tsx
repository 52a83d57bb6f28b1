import {LIMITS} from '@tsumoreshi/core/limits';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {useAnnouncement} from '../../../hooks/use-announcement';
import type {CameraMode} from '../../../navigations/entry/routes';
import type {Scanning} from '../use-scanning';

const ROW = 'mt-2 min-h-11 flex-row items-center justify-center px-2';

function ShotCount({taken}: {taken: number}) {
  const {t} = useTranslation();
  const text = t('pile.camera.taken', {taken, most: LIMITS.shotsPerReceipt});
  useAnnouncement(text);
  return (
    <View className={ROW}>
      <AppText variant="action" tone="white">
        {text}
      </AppText>
    </View>
  );
}

/** The choice of mode, which gives way to the count of shots once a long receipt is begun. */
export function CameraModes({scanning}: {scanning: Scanning}) {
  const {t} = useTranslation();
  const {shots, isRetake, busy, setMode} = scanning;
  const modes: CameraMode[] = isRetake
    ? ['single', 'long']
    : ['single', 'pile', 'long'];
  return shots.length > 0 ? (
    <ShotCount taken={shots.length} />
  ) : (
    <View role="radiogroup" aria-label={t('pile.camera.mode')} className={ROW}>
      {modes.map(mode => (
        <Pressable
          key={mode}
          role="radio"
          aria-checked={mode === scanning.mode}
          disabled={busy}
          onPress={() => setMode(mode)}
          className="min-h-11 shrink justify-center active:opacity-60">
          <View
            className={`rounded-hero px-3.5 py-1.5 ${mode === scanning.mode ? 'bg-accent' : 'bg-transparent'}`}>
            <AppText variant="action" tone="white" className="text-center">
              {t(`pile.camera.modes.${mode}`)}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

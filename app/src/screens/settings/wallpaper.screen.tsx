import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {presetOf, WALLPAPERS, type Preset} from '../../assets/wallpapers';
import {AppText} from '../../components/app-text';
import {Button} from '../../components/button';
import {Icon} from '../../components/icon';
import {ErrorNotice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {Wallpaper} from '../../components/wallpaper';
import {useBook} from '../../context/book.context';
import {useWallpaperPhoto} from '../../hooks/use-wallpaper-photo';
import {useWallpaperChoice} from './use-wallpaper-choice';

const PRESETS = Object.keys(WALLPAPERS) as Preset[];

export function WallpaperScreen() {
  const {t} = useTranslation();
  const {wallpaperKey} = useBook().profile;
  const choose = useWallpaperChoice();
  const {uri} = useWallpaperPhoto();
  const current = uri ? 'photo' : presetOf(wallpaperKey);
  const choices: (Preset | 'photo')[] =
    current === 'photo' ? [...PRESETS, current] : PRESETS;
  const title = t('settings.wallpaper.title');

  const footer = (
    <>
      <ErrorNotice error={choose.error} />
      <Button
        icon="images-outline"
        label={t('settings.wallpaper.choose')}
        busy={choose.isPending && choose.variables === 'photo'}
        onPress={() => choose.mutate('photo')}
      />
    </>
  );

  return (
    <Screen back book={false} title={title} footer={footer}>
      <AppText tone="muted">{t('settings.wallpaper.intro')}</AppText>
      <View
        role="radiogroup"
        aria-label={title}
        className="-m-1 flex-row flex-wrap gap-y-2">
        {choices.map(choice => (
          <Pressable
            key={choice}
            role="radio"
            aria-checked={choice === current}
            disabled={choose.isPending}
            onPress={() => choose.mutate(choice)}
            className="w-1/3 gap-1 p-1 active:opacity-70">
            <View
              className={`rounded-hero border-[3px] p-0.5 ${choice === current ? 'border-link' : 'border-transparent'}`}>
              <View className="aspect-[3/5] items-end justify-end overflow-hidden rounded-[15px] p-1.5">
                <Wallpaper
                  wallpaperKey={choice}
                  photoUri={choice === 'photo' ? uri : null}
                />
                {choice === current && (
                  <View className="h-7 w-7 items-center justify-center rounded-full border-2 border-white bg-accent">
                    <Icon name="checkmark" tone="white" size={16} />
                  </View>
                )}
              </View>
            </View>
            <AppText
              variant="action"
              tone={choice === current ? 'link' : 'ink'}
              className="text-center">
              {t(`settings.wallpaper.names.${choice}`)}
            </AppText>
          </Pressable>
        ))}
      </View>
    </Screen>
  );
}

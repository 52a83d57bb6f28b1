import {cropHead, cropTop} from '@tsumoreshi/core/editing/photo-crop';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Icon} from '../../../components/icon';
import {usePalette} from '../../../context/palette.context';
import {useEntryPhoto} from '../../../hooks/use-entry-photo';
import {usePaper} from './paper.context';
import {PhotoPart, usePhotoFrame} from './photo-part';
import {PhotoZoomModal} from './photo-zoom.modal';

const SHAPE = 80 / 112;

export type PhotoOwner = Parameters<typeof useEntryPhoto>[0];

/** An imported receipt has none. */
export const hasPhoto = ({receiptImageKey, photoName}: PhotoOwner): boolean =>
  !!(receiptImageKey ?? photoName);

/** The top of the receipt. It opens the photo at full size, or loads it again if it could not be had. */
export function PhotoThumbnail({owner}: {owner: PhotoOwner}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {data: uri, isFetching, refetch} = useEntryPhoto(owner);
  const whole = usePhotoFrame(uri);
  const {print, turn} = usePaper();
  const [enlarged, setEnlarged] = useState(false);
  const missing = !uri && !isFetching;
  return (
    <>
      <Pressable
        role="button"
        aria-label={t(missing ? 'entry.photo.reload' : 'entry.photo.enlarge')}
        onPress={() => (missing ? refetch() : setEnlarged(true))}
        className="min-h-28 w-20 items-center justify-center gap-1 overflow-hidden rounded-card border border-edge bg-raised active:opacity-70">
        {!uri && isFetching && (
          <ActivityIndicator aria-hidden color={palette.link} />
        )}
        {missing && (
          <>
            <Icon name="refresh" />
            <AppText variant="tag" className="px-1 text-center">
              {t('entry.photo.reload')}
            </AppText>
          </>
        )}
        {!!uri && (
          <>
            {whole && (
              <PhotoPart
                uri={uri}
                whole={whole}
                part={
                  print
                    ? cropHead(print, turn, SHAPE)
                    : cropTop(whole, turn, SHAPE)
                }
                turn={turn}
                resizeMethod="resize"
              />
            )}
            <View className="absolute bottom-1 right-1 h-6 w-6 items-center justify-center rounded-full bg-black/70">
              <Icon name="expand-outline" tone="white" size={14} />
            </View>
          </>
        )}
      </Pressable>
      {enlarged && !!uri && (
        <PhotoZoomModal uri={uri} onClose={() => setEnlarged(false)} />
      )}
    </>
  );
}

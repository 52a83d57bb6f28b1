import {useMutation} from '@tanstack/react-query';
import {isPhotoTooLarge} from '@tsumoreshi/core/photo-size';
import {v4 as uuid} from 'uuid';
import type {Preset} from '../../assets/wallpapers';
import {
  isPhotoKey,
  photoKey,
  wallpaperFileName,
} from '../../components/wallpaper';
import {useBook} from '../../context/book.context';
import {useServices} from '../../context/services.context';
import {useSync} from '../../context/sync.context';
import {useChangeProfile} from '../../hooks/use-profile';
import {LocalFault} from '../../utils/local-fault';

export function useWallpaperChoice() {
  const {files, gallery} = useServices();
  const {memberId} = useSync();
  const current = useBook().profile.wallpaperKey;
  const changeProfile = useChangeProfile();

  async function keepPhoto(): Promise<string | null> {
    const picture = await gallery
      .pick()
      .catch(() => Promise.reject(new LocalFault('photo_unreadable')));
    if (!picture) {
      return null;
    }
    if (isPhotoTooLarge(picture)) {
      throw new LocalFault('photo_too_large');
    }
    const key = photoKey(uuid());
    await files.keep(picture.uri, wallpaperFileName(memberId, key));
    return key;
  }

  return useMutation({
    async mutationFn(choice: Preset | 'photo') {
      const wallpaperKey = choice === 'photo' ? await keepPhoto() : choice;
      if (wallpaperKey === null) {
        return;
      }
      await changeProfile.mutateAsync({wallpaperKey});
      if (isPhotoKey(current)) {
        await files.remove(wallpaperFileName(memberId, current));
      }
    },
  });
}

import {useMutation} from '@tanstack/react-query';
import {isPhotoTooLarge} from '@tsumoreshi/core/photo-size';
import type {Preset} from '../../assets/wallpapers';
import {useServices} from '../../context/services.context';
import {useChangeProfile} from '../../hooks/use-profile';
import {useWallpaperPhoto} from '../../hooks/use-wallpaper-photo';
import {LocalFault} from '../../utils/local-fault';

export function useWallpaperChoice() {
  const {files, gallery} = useServices();
  const photo = useWallpaperPhoto();
  const changeProfile = useChangeProfile();

  async function choosePhoto() {
    const [picture] = await gallery.pick(1).catch(() => [null]);
    if (picture === null) {
      throw new LocalFault('photo_unreadable');
    }
    if (picture) {
      await (
        isPhotoTooLarge(picture)
          ? Promise.reject(new LocalFault('photo_too_large'))
          : photo.replace(picture.uri)
      ).finally(() => files.release(picture.uri));
    }
  }

  return useMutation({
    mutationFn: (choice: Preset | 'photo') =>
      choice === 'photo'
        ? choosePhoto()
        : changeProfile
            .mutateAsync({wallpaperKey: choice})
            .then(() => photo.replace(null)),
  });
}

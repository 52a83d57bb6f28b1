import {unlink} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {Images} from 'react-native-nitro-image';
import type {Gallery} from './gallery';
import {JPEG_QUALITY, LARGEST_PICTURE} from './picture-size';
import {savePicture} from './save-picture';

export const gallery: Gallery = {
  async pick() {
    const {didCancel, errorCode, assets} = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: LARGEST_PICTURE.width,
      maxHeight: LARGEST_PICTURE.height,
      // Without these two, HEIC bytes arrive labelled as JPEG.
      quality: JPEG_QUALITY,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    const {uri, type, width = 0, height = 0, fileSize = 0} = assets?.[0] ?? {};
    // A file that cannot be decoded comes back with no error, 0 or -1 wide.
    if (!uri || width <= 0) {
      throw new Error(
        `The gallery gave no picture (${errorCode ?? 'unreadable'})`,
      );
    }
    // On Android the picker has made a JPEG of all but PNG. It keeps rotation as an EXIF
    // tag, which ML Kit, Image and the server follow, and which redrawing would lose.
    if (Platform.OS === 'android' && type !== 'image/png') {
      return {uri, width, height, bytes: fileSize};
    }
    const picture = await savePicture(await Images.loadFromFileAsync(uri));
    await unlink(uri);
    return picture;
  },
};

import {Platform} from 'react-native';
import {launchImageLibrary, type Asset} from 'react-native-image-picker';
import {Images} from 'react-native-nitro-image';
import type {Picture} from './files';
import {files} from './files.service';
import type {Gallery} from './gallery';
import {JPEG_QUALITY, LARGEST_PICTURE} from './picture-size';
import {savePicture} from './save-picture';

async function pictureOf(asset: Asset): Promise<Picture | null> {
  const {uri, type, width = 0, height = 0, fileSize = 0} = asset;
  if (!uri) {
    return null;
  }
  // On Android the picker has made a JPEG of all but PNG. It keeps rotation as an EXIF
  // tag, which ML Kit, Image and the server follow, and which redrawing would lose.
  // A file that cannot be decoded comes back with no error, 0 or -1 wide.
  if (Platform.OS === 'android' && type !== 'image/png' && width > 0) {
    return {uri, width, height, bytes: fileSize};
  }
  return Images.loadFromFileAsync(uri)
    .then(savePicture)
    .catch(() => null)
    .finally(() => files.release(uri));
}

export const gallery: Gallery = {
  async pick(most) {
    const {errorCode, assets = []} = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: most,
      maxWidth: LARGEST_PICTURE.width,
      maxHeight: LARGEST_PICTURE.height,
      // Without these two, HEIC bytes arrive labelled as JPEG.
      quality: JPEG_QUALITY,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`The gallery gave no picture (${errorCode})`);
    }
    // In turn, so that one bitmap is in memory at a time.
    const pictures = [];
    for (const asset of assets) {
      pictures.push(await pictureOf(asset));
    }
    return pictures;
  },
};

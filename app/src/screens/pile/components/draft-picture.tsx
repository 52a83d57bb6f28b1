import {Image, StyleSheet} from 'react-native';
import {useEntryPhoto} from '../../../hooks/use-entry-photo';
import {picturesOf, type PileItem} from '../../../models/draft';

interface Props {
  item: PileItem;
  fit: 'cover' | 'contain';
}

/** Fills its parent with the receipt's photo, or with its first shot. */
export function DraftPicture({item, fit}: Props) {
  const [photoName] = picturesOf(item);
  const uri = useEntryPhoto({photoName, receiptImageKey: null}).data;
  return (
    !!uri && (
      <Image
        aria-hidden
        source={{uri}}
        resizeMode={fit}
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

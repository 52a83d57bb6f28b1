import {cropAround, isSideways} from '@tsumoreshi/core/editing/photo-crop';
import type {Frame} from '@tsumoreshi/core/receipt/text-line';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePaper} from './paper.context';
import {PhotoPart} from './photo-part';

/** One shape for every row, so that nothing moves from one doubt to the next. */
const SHAPE = 5;
const SLIM_SHAPE = 9;
/** Of the crop's height, left clear above and below the row. */
const CLEARANCE = 0.08;

interface Props {
  frame?: Frame | null;
  /** For where there is little height to spare. */
  slim?: boolean;
}

/** A row cut from the photo, with its neighbours dimmed. Nothing for a row whose place is not known. */
export function PaperCrop({frame, slim}: Props) {
  const {t} = useTranslation();
  const {photo, turn} = usePaper();
  if (!frame) {
    return null;
  }
  const shape = slim ? SLIM_SHAPE : SHAPE;
  const part = cropAround(frame, turn, shape);
  const side = isSideways(turn) ? 'width' : 'height';
  const beside = Math.max((1 - frame[side] / part[side]) / 2 - CLEARANCE, 0);
  const shade = {height: `${beside * 100}%`} as const;
  return (
    <View
      accessible
      role="img"
      aria-label={t('forms.paper.crop')}
      style={{aspectRatio: shape}}
      className="w-full overflow-hidden rounded-card border border-edge bg-raised">
      {/* Otherwise Android shrinks a large photo, and the print blurs. */}
      {photo && (
        <PhotoPart {...photo} part={part} turn={turn} resizeMethod="none" />
      )}
      <View style={shade} className="absolute inset-x-0 top-0 bg-black/30" />
      <View style={shade} className="absolute inset-x-0 bottom-0 bg-black/30" />
    </View>
  );
}

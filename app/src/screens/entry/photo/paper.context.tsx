import {poseOf, type PaperPose} from '@tsumoreshi/core/editing/photo-crop';
import type {ReceiptDraft} from '@tsumoreshi/core/receipt/draft';
import type {Frame} from '@tsumoreshi/core/receipt/text-line';
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {useEntryPhoto} from '../../../hooks/use-entry-photo';
import {usePhotoFrame} from './photo-part';

interface Paper extends PaperPose {
  /** Null until it has loaded. */
  photo: {uri: string; whole: Frame} | null;
}

const PaperContext = createContext<Paper>({turn: 0, print: null, photo: null});

type Props = PropsWithChildren<{draft: ReceiptDraft & {photoName: string}}>;

export function PaperProvider({draft, children}: Props) {
  const {photoName} = draft;
  const {data: uri} = useEntryPhoto({photoName, receiptImageKey: null});
  const whole = usePhotoFrame(uri);
  // From the lines as Review opened, so that removing one moves no picture.
  const [pose] = useState(() => poseOf(draft));
  const paper = useMemo(
    () => ({...pose, photo: uri && whole ? {uri, whole} : null}),
    [pose, uri, whole],
  );
  return <PaperContext value={paper}>{children}</PaperContext>;
}

/** The photo of the receipt under review. Other forms have none. */
export const usePaper = (): Paper => useContext(PaperContext);

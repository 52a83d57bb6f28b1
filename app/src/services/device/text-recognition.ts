import type {TextLine} from '@tsumoreshi/core/receipt/text-line';

export interface TextRecognition {
  /** Reads a picture on the device. `onProgress` gets 0 to 1 from a recogniser that can tell. */
  recognise(
    uri: string,
    onProgress?: (share: number) => void,
  ): Promise<TextLine[]>;
}

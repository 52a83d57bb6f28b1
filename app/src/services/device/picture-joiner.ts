import type {Picture} from './files';

/** A band across the whole width of a picture, in its pixels. */
interface Band {
  uri: string;
  top: number;
  width: number;
  height: number;
}

export interface PictureJoiner {
  /** A temporary JPEG of the bands one under another, flush left and at their own size. */
  join(bands: readonly Band[]): Promise<Picture>;
}

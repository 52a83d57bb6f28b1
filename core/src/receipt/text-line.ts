export interface Point {
  x: number;
  y: number;
}

/** A rectangle in the photo's own pixels. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** One line as a text recogniser gives it. Some recognisers give no geometry. */
export interface TextLine {
  text: string;
  frame?: Frame;
  /** Clockwise from the top left of the text as it reads. */
  cornerPoints?: readonly Point[];
}

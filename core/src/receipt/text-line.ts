export interface Point {
  x: number;
  y: number;
}

/** One line as a text recogniser gives it. Some recognisers give no geometry. */
export interface TextLine {
  text: string;
  frame?: {left: number; top: number; width: number; height: number};
  /** Clockwise from the top left of the text as it reads. */
  cornerPoints?: readonly Point[];
}

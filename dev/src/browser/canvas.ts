export type Pen = OffscreenCanvasRenderingContext2D;

export function createPen(width: number, height: number): Pen {
  const pen = new OffscreenCanvas(
    Math.max(1, Math.round(width)),
    Math.max(1, Math.round(height)),
  ).getContext('2d', {willReadFrequently: true});
  if (!pen) {
    throw new Error('This browser cannot draw off screen.');
  }
  return pen;
}

/** On white, because transparency would turn black in a JPEG. */
export function copyScaled(
  picture: ImageBitmap | OffscreenCanvas,
  scale: number,
): Pen {
  const pen = createPen(picture.width * scale, picture.height * scale);
  const {width, height} = pen.canvas;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, width, height);
  return pen;
}

export const pixelsOf = (pen: Pen): ImageData =>
  pen.getImageData(0, 0, pen.canvas.width, pen.canvas.height);

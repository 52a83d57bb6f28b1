interface Size {
  width: number;
  height: number;
}

/**
 * Receipts are tall, so the width does the limiting and a long strip keeps its length.
 * A portrait photo becomes 1920 × 2560: 128 rows at the 16 px a character that ML Kit needs.
 */
export const LARGEST_PICTURE: Size = {width: 1920, height: 8192};

export const JPEG_QUALITY = 0.8;

/** The same shape in whole pixels, shrunk to fit `LARGEST_PICTURE` and never enlarged. */
export function sizeForReading({width, height}: Size): Size {
  const scale = Math.min(
    1,
    LARGEST_PICTURE.width / width,
    LARGEST_PICTURE.height / height,
  );
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return {width: scaled(width), height: scaled(height)};
}

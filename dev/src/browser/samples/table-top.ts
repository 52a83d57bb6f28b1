import {createPen, pixelsOf, type Pen} from '../canvas';

type Random = () => number;

/** Park and Miller's generator: a seed repeats its picture byte for byte. */
function seededRandom(seed = Math.random() * 2 ** 30): Random {
  const modulus = 2 ** 31 - 1;
  let state = Math.floor(seed) + 12_345;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

const FAMILY = 'NotoSansJP-Medium';

export const printFont = (size: number) => `${size}px ${FAMILY}`;

/** Blank thermal paper, with the pen set to print on it. */
export async function createPaper(width: number, height: number) {
  await document.fonts.load(printFont(16));
  const pen = createPen(width, height);
  pen.fillStyle = '#f7f5ef';
  pen.fillRect(0, 0, width, height);
  pen.fillStyle = '#2a2a30';
  pen.textBaseline = 'middle';
  return pen;
}

function drawWood(pen: Pen, random: Random) {
  const {width, height} = pen.canvas;
  pen.fillStyle = '#7b583b';
  pen.fillRect(0, 0, width, height);
  for (let x = 0; x < width; x += 4 + random() * 14) {
    pen.strokeStyle = `rgba(48, 28, 12, ${random() * 0.16})`;
    pen.lineWidth = 1 + random() * 7;
    pen.beginPath();
    pen.moveTo(x, 0);
    pen.quadraticCurveTo(x + random() * 40, height / 2, x - 10, height);
    pen.stroke();
  }
}

function addLightAndGrain(pen: Pen, random: Random) {
  const {width, height} = pen.canvas;
  const shade = pen.createLinearGradient(0, 0, width, height);
  shade.addColorStop(0, 'rgba(255, 244, 220, 0.06)');
  shade.addColorStop(1, 'rgba(20, 12, 0, 0.2)');
  pen.fillStyle = shade;
  pen.fillRect(0, 0, width, height);

  const pixels = pixelsOf(pen);
  const {data} = pixels;
  for (let i = 0; i < data.length; i += 4) {
    const grain = (random() - 0.5) * 10;
    for (let channel = i; channel < i + 3; channel++) {
      data[channel] = (data[channel] ?? 0) + grain;
    }
  }
  pen.putImageData(pixels, 0, 0);
}

function scatterCrumbs(pen: Pen, random: Random) {
  pen.fillStyle = '#a8855f';
  for (let i = 0; i < 4; i++) {
    pen.fillRect(random() * 60, random() * pen.canvas.height, 3, 3);
  }
}

/**
 * A photo of the paper lying a little askew on a table, or of the bare table.
 * The seed moves only the crumbs, so each photo has its own bytes but reads the same.
 */
export function photographOnTable(
  paper: OffscreenCanvas | null,
  seed?: number,
): OffscreenCanvas {
  const pen = createPen(840, Math.max(1120, (paper?.height ?? 0) + 140));
  drawWood(pen, seededRandom(1));
  scatterCrumbs(pen, seededRandom(seed));
  if (paper) {
    pen.save();
    pen.translate(pen.canvas.width / 2, pen.canvas.height / 2);
    pen.rotate(-0.012);
    pen.shadowColor = 'rgba(0, 0, 0, 0.45)';
    pen.shadowBlur = 22;
    pen.shadowOffsetY = 8;
    pen.drawImage(paper, -paper.width / 2, -paper.height / 2);
    pen.restore();
  }
  addLightAndGrain(pen, seededRandom(2));
  return pen.canvas;
}

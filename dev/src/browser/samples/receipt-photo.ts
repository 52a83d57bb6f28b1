import {addDays, weekdayOf, type Day} from '@tsumoreshi/core/dates';
import {createPen, type Pen} from '../canvas';
import {today} from '../device/clock';
import type {HeldReceipt} from '../stored-state';
import type {Printout} from './printout';
import {SAMPLES} from './receipts';
import {createPaper, photographOnTable, printFont} from './table-top';

const WIDTH = 640;
const MARGIN = 44;
const HEAD = 360;
const ROW = 50;
const TOOTH = 16;

function printedTime(day: Day) {
  const [year, month, date] = day.split('-');
  const weekday = '日月火水木金土'[weekdayOf(day)];
  return `${year}年${month}月${date}日(${weekday}) 11:42`;
}

function tearEnds(pen: Pen) {
  pen.globalCompositeOperation = 'destination-out';
  for (const y of [0, pen.canvas.height]) {
    for (let x = 0; x < WIDTH; x += TOOTH) {
      pen.moveTo(x, y);
      pen.lineTo(x + TOOTH / 2, y === 0 ? 6 : y - 6);
      pen.lineTo(x + TOOTH, y);
    }
  }
  pen.fill();
}

async function print({store, branch, phone, rows}: Printout, time: string) {
  const pen = await createPaper(WIDTH, HEAD + rows.length * ROW + 30);
  pen.letterSpacing = '2px';
  pen.textAlign = 'center';
  pen.font = printFont(54);
  pen.fillText(store, WIDTH / 2, 90);
  pen.font = printFont(30);
  pen.fillText(branch, WIDTH / 2, 160);
  pen.fillText(`TEL ${phone}`, WIDTH / 2, 210);
  pen.fillText(time, WIDTH / 2, 276);

  rows.forEach(([left = '', right = ''], i) => {
    pen.font = printFont(left === '合計' ? 38 : 32);
    pen.textAlign = 'left';
    pen.fillText(left, MARGIN, HEAD + i * ROW);
    pen.textAlign = 'right';
    pen.fillText(right, WIDTH - MARGIN, HEAD + i * ROW);
  });
  tearEnds(pen);
  return pen.canvas;
}

/** The band of the photo that holds these rows. The paper lies in the photo's middle. */
function closeUp(
  photo: OffscreenCanvas,
  paper: OffscreenCanvas,
  [from, to]: readonly [number, number],
) {
  const edgeAbove = (row: number) =>
    (photo.height - paper.height) / 2 + HEAD + (row - 0.5) * ROW;
  const top = from === 0 ? 0 : edgeAbove(from);
  const pen = createPen(
    photo.width,
    Math.min(edgeAbove(to), photo.height) - top,
  );
  pen.drawImage(photo, 0, -top);
  return pen.canvas;
}

export async function photographReceipt({
  name,
  photo = 0,
  day = today(),
  seed,
}: HeldReceipt): Promise<OffscreenCanvas> {
  const printout: Printout | null | undefined = SAMPLES[name].photos[photo];
  if (!printout) {
    return photographOnTable(null, seed);
  }
  const {daysAgo = 0, inView} = printout;
  const paper = await print(printout, printedTime(addDays(day, -daysAgo)));
  const whole = photographOnTable(paper, seed);
  return inView ? closeUp(whole, paper, inView) : whole;
}

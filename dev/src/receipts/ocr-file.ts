import {dayInJapan} from '@tsumoreshi/core/dates';
import {readReceipt} from '@tsumoreshi/core/receipt/read-receipt';
import {z} from 'zod';
import {summarise, type Summary} from './summary';

const ocrFileSchema = z.object({
  lines: z.array(
    z.object({
      text: z.string(),
      frame: z
        .object({
          left: z.number(),
          top: z.number(),
          width: z.number(),
          height: z.number(),
        })
        .optional(),
      cornerPoints: z
        .array(z.object({x: z.number(), y: z.number()}))
        .optional(),
    }),
  ),
});

/** Reads the JSON of `{lines: TextLine[]}` as a receipt. */
export function summariseOcrFile(json: string): Summary {
  const file = ocrFileSchema.safeParse(JSON.parse(json));
  if (!file.success) {
    throw new Error(
      `it does not hold recognised text lines\n${z.prettifyError(file.error)}`,
    );
  }
  return summarise(readReceipt(file.data.lines, dayInJapan(new Date())));
}

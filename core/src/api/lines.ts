import {z} from 'zod';
import {LIMITS} from '../limits';
import {barcode, id, name} from './fields';
import {problem} from './problems';

export const lineSchema = z.object({
  id,
  /** `tax` is only tax added on top of the prices (外税). */
  role: z.enum(['item', 'discount', 'tax', 'adjustment']),
  name,
  barcode: barcode.nullable().default(null),
  quantity: z.int().min(1).max(LIMITS.quantity),
  unitPriceYen: z.int().min(-LIMITS.entryYen).max(LIMITS.entryYen),
  categoryId: id,
  /** Percent, where the receipt marks one. */
  taxRate: z.number().min(0).max(100).nullable().default(null),
  /** The item that a discount belongs to. Null for a discount on the whole basket. */
  parentLineId: id.nullable().default(null),
  ocrConfidence: z.number().min(0).max(1).nullable().default(null),
  nameSource: z.enum(['ocr', 'barcode', 'manual']),
});

export type Line = z.infer<typeof lineSchema>;

export const lineYen = (
  line: Pick<Line, 'quantity' | 'unitPriceYen'>,
): number => line.quantity * line.unitPriceYen;

const hasWrongSign = ({role, unitPriceYen}: Line) =>
  role === 'discount'
    ? unitPriceYen > 0
    : role !== 'adjustment' && unitPriceYen < 0;

export const linesSchema = z
  .array(lineSchema)
  .max(LIMITS.linesPerEntry)
  .superRefine((lines, context) => {
    const byId = new Map(lines.map(line => [line.id, line]));
    lines.forEach((line, at) => {
      if (byId.get(line.id) !== line) {
        context.addIssue(problem('repeated_id', at, 'id'));
      }
      if (hasWrongSign(line)) {
        context.addIssue(problem('wrong_sign', at, 'unitPriceYen'));
      }
      if (Math.abs(lineYen(line)) > LIMITS.entryYen) {
        context.addIssue(problem('line_too_large', at, 'unitPriceYen'));
      }
      if (
        line.parentLineId &&
        (line.role !== 'discount' ||
          byId.get(line.parentLineId)?.role !== 'item')
      ) {
        context.addIssue(problem('unknown_parent', at, 'parentLineId'));
      }
    });
  });

import {z} from 'zod';
import {typedNumber} from '../api/fields';
import {lineSchema} from '../api/lines';
import {problem} from '../api/problems';
import {LIMITS} from '../limits';
import type {DraftLine} from '../receipt/draft';

export const lineFormSchema = lineSchema
  .pick({
    role: true,
    name: true,
    barcode: true,
    categoryId: true,
    taxRate: true,
    parentLineId: true,
  })
  .extend({
    price: typedNumber(lineSchema.shape.unitPriceYen),
    quantity: typedNumber(lineSchema.shape.quantity),
    /** An adjustment's sign, since a number pad has no minus key. */
    direction: z.enum(['add', 'subtract']),
    /** What a barcode look-up put in the name field. */
    lookedUpName: z.string().nullable(),
  })
  .superRefine(({role, price, quantity}, context) => {
    if (price < 0 && (role === 'item' || role === 'tax')) {
      context.addIssue(problem('wrong_sign', 'price'));
    }
    if (Math.abs(price * quantity) > LIMITS.entryYen) {
      context.addIssue(problem('line_too_large', 'price'));
    }
  });

export type TypedLine = z.input<typeof lineFormSchema>;
export type CheckedLine = z.output<typeof lineFormSchema>;

export const typedLineOf = (line: DraftLine): TypedLine => ({
  role: line.role,
  name: line.name,
  barcode: line.barcode,
  categoryId: line.categoryId,
  taxRate: line.taxRate,
  parentLineId: line.parentLineId,
  // Only a line that is yet to be typed has no name.
  price: line.name === '' ? '' : String(Math.abs(line.unitPriceYen)),
  quantity: String(line.quantity),
  direction: line.unitPriceYen < 0 ? 'subtract' : 'add',
  lookedUpName: null,
});

/** A discount is the same with or without its minus sign. A line that the member has confirmed is no longer in doubt. */
export function editedLine(
  line: DraftLine,
  {price, direction, lookedUpName, ...typed}: CheckedLine,
): DraftLine {
  const {role, name} = typed;
  const lowers =
    role === 'discount' || (role === 'adjustment' && direction === 'subtract');
  const typedSource = name === line.name ? line.nameSource : 'manual';
  return {
    ...line,
    ...typed,
    unitPriceYen: lowers ? 0 - Math.abs(price) : price,
    barcode: role === 'item' ? typed.barcode : null,
    parentLineId: role === 'discount' ? typed.parentLineId : null,
    nameSource: name === lookedUpName ? 'barcode' : typedSource,
    doubt: null,
  };
}

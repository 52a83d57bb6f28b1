import type {Reading} from '../reading';

/** The lines as `name×quantity amount`, ending with the total. */
export function spell({lines, totalYen}: Reading): string {
  const spelt = lines.map(
    line =>
      `${line.name}${line.quantity > 1 ? `×${line.quantity}` : ''} ${line.amountYen}`,
  );
  return `${spelt.join(', ')} = ${totalYen}`;
}

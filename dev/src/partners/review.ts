import {randomUUID} from 'node:crypto';
import {createServer} from 'node:http';
import {z} from 'zod';
import {FaultSwitch} from './fault-switch';
import {jsonPartner, recordOnce} from './json-partner';
import {listen, type Address} from './listen';

// Strict, so that sending more than the member agreed to is refused.
const shareSchema = z.strictObject({
  reviewerId: z.uuid(),
  barcode: z.string().regex(/^(\d{8}|\d{13})$/),
  name: z.string().min(1),
});

/** The product review service. */
export async function startReview(address: Address) {
  const faults = new FaultSwitch();
  const apiKey = randomUUID();
  const shares: (z.infer<typeof shareSchema> & {key: string})[] = [];
  const server = createServer(
    jsonPartner(faults, apiKey, {'/shares': recordOnce(shareSchema, shares)}),
  );
  return Object.assign(faults, await listen(server, address), {apiKey, shares});
}

import {BlockList, isIPv4} from 'node:net';
import {z} from 'zod';

const PRIVATE_RANGES = new BlockList();
PRIVATE_RANGES.addSubnet('127.0.0.0', 8);
PRIVATE_RANGES.addSubnet('10.0.0.0', 8);
PRIVATE_RANGES.addSubnet('172.16.0.0', 12);
PRIVATE_RANGES.addSubnet('192.168.0.0', 16);

/** Only such a host may be reached without TLS. */
export const isPrivateHost = ({hostname}: URL): boolean =>
  isIPv4(hostname)
    ? PRIVATE_RANGES.check(hostname)
    : /^(localhost|\[::1\]|.+\.(local|internal))$/.test(hostname);

export const whole = z.coerce.number().int().min(1).max(1_000_000_000);

export const secret = z
  .string()
  .min(32, 'Must be at least 32 characters: try `openssl rand -base64 32`');

export const partnerUrl = z
  .url({protocol: /^https?$/, abort: true})
  .refine(address => {
    const url = new URL(address);
    return url.protocol === 'https:' || isPrivateHost(url);
  }, 'Must use https, unless the host is on a private network');

export const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Must be IP addresses or ranges, such as 10.0.0.0/8',
);

export const list = <Item>(item: z.ZodType<Item, string>) =>
  z
    .string()
    .transform(text =>
      text
        .split(',')
        .map(part => part.trim())
        .filter(Boolean),
    )
    .pipe(z.array(item));

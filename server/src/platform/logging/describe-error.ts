import {PartnerFault} from '../partners/partner-fault';

// These name what went wrong, and never hold a value from a request or a row.
const SAFE_DETAILS = [
  'code',
  'syscall',
  'status',
  'responseCode',
  'routine',
  'table',
  'column',
  'constraint',
];

/**
 * An error in one line that is safe to keep. Other people's messages are left
 * out: PostgreSQL, JSON parsers and mail servers all quote their input.
 */
export function describeError(error: unknown): string {
  if (error instanceof PartnerFault) {
    return error.message;
  }
  const fields: Record<string, unknown> = Object(error);
  const details = SAFE_DETAILS.filter(key => fields[key] !== undefined).map(
    key => `${key}=${String(fields[key])}`,
  );
  const cause = fields.cause ? [`from ${describeError(fields.cause)}`] : [];
  return [fields.constructor.name, ...details, ...cause].join(' ');
}

/** Where an error was thrown, without the message that starts its stack. */
export function framesOf(error: unknown): string[] {
  const {stack = '', message = ''}: Partial<Error> = Object(error);
  return stack
    .replace(message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '))
    .map(line => line.trim());
}

import type {LoggerService} from '@nestjs/common';
import {
  pino,
  stdTimeFunctions,
  type DestinationStream,
  type Logger,
} from 'pino';
import type {Settings} from '../settings/settings';
import {describeError, framesOf} from './describe-error';

export type Log = Logger;
export const LOG = Symbol('Log');

/** JSON lines. Pass an error as `{error}`, which strips whatever it may quote. */
export const createLog = (
  level: Settings['logLevel'],
  stream?: DestinationStream,
): Log =>
  pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      formatters: {level: label => ({level: label})},
      serializers: {
        error: (error: unknown) => ({
          what: describeError(error),
          where: framesOf(error),
        }),
      },
    },
    stream,
  );

/** Takes Nest's own warnings and errors into the log, and drops its start-up chatter. */
export function nestLogger(log: Log): LoggerService {
  const at = (level: 'warn' | 'error') => (message: unknown) =>
    typeof message === 'string'
      ? log[level](message)
      : log[level]({error: message}, 'Unhandled error');
  return {log: () => {}, warn: at('warn'), error: at('error')};
}

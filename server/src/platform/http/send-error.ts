import {randomUUID} from 'node:crypto';
import type {Socket} from 'node:net';
import type {ApiError} from '@tsumoreshi/core/api/api-error';
import {ERROR_STATUS, type ErrorBody} from '@tsumoreshi/core/api/errors';
import type {ConnectionError, FastifyReply} from 'fastify';

export function sendError(
  reply: FastifyReply,
  {code, reason, fields}: ApiError,
): void {
  const body: ErrorBody = {code, reason, fields, requestId: reply.request.id};
  if (code === 'unauthorised') {
    reply.header('www-authenticate', 'Bearer');
  }
  // A route may already have set both for the photo that it meant to send.
  reply
    .status(ERROR_STATUS[code])
    .type('application/json')
    .header('cache-control', 'no-store')
    .send(body);
}

/** For bytes that never became a request. A time-out or a broken line gets no answer, so the phone sends again. */
export function sendParserError({code}: ConnectionError, socket: Socket): void {
  if (code !== 'HPE_HEADER_OVERFLOW' || !socket.writable) {
    socket.destroy();
    return;
  }
  const body = JSON.stringify({
    code: 'invalid_input',
    reason: 'The address and headers are too long',
    fields: [],
    requestId: randomUUID(),
  } satisfies ErrorBody);
  socket.end(
    [
      'HTTP/1.1 400 Bad Request',
      'Connection: close',
      'Content-Type: application/json',
      `Content-Length: ${body.length}`,
      '',
      body,
    ].join('\r\n'),
  );
}

import {
  Catch,
  Inject,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import {ERROR_STATUS} from '@tsumoreshi/core/api/errors';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {refusalFor} from '../platform/http/refusal-for';
import {LOG, type Log} from '../platform/logging/log';
import {sendEnding} from './deletion-pages';
import {visitOf} from './deletion-visit';
import {pageLanguage} from './page';

/** Answers with a page, where the API would answer with JSON. */
@Catch()
export class DeletionErrorFilter implements ExceptionFilter {
  constructor(@Inject(LOG) private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    const request =
      http.getRequest<FastifyRequest<{Querystring: {language?: unknown}}>>();
    const code = refusalFor(error)?.code;
    if (!code) {
      this.log.error({requestId: request.id, error}, 'A request failed');
    }
    const status = ERROR_STATUS[code ?? 'server_fault'];
    sendEnding(
      http.getResponse<FastifyReply>().status(status),
      pageLanguage.parse(request.query.language ?? visitOf(request)?.language),
      status === 429 || status >= 500 ? 'unavailable' : 'lapsed',
    );
  }
}

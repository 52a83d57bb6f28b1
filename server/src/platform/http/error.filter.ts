import {
  Catch,
  Inject,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import {ApiError} from '@tsumoreshi/core/api/api-error';
import {LOG, type Log} from '../logging/log';
import {PartnerFault} from '../partners/partner-fault';
import {notSignedIn, SessionCheck, type CallerRequest} from './caller';
import {refusalFor} from './refusal-for';
import {sendError} from './send-error';

/** Gives every error the API's one shape. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(
    @Inject(LOG) private readonly log: Log,
    private readonly sessions: SessionCheck,
  ) {}

  async catch(error: unknown, host: ArgumentsHost): Promise<void> {
    const http = host.switchToHttp();
    sendError(
      http.getResponse(),
      refusalFor(error) ?? (await this.faultFor(error, http.getRequest())),
    );
  }

  private async faultFor(
    error: unknown,
    {id, caller}: CallerRequest,
  ): Promise<ApiError> {
    // An account that is deleted in mid-request takes away the rows that the request relied on.
    if (caller && !(await this.sessions.isOpen(caller).catch(() => true))) {
      return notSignedIn();
    }
    this.log.error({requestId: id, error}, 'A request failed');
    return error instanceof PartnerFault
      ? new ApiError(
          'partner_unavailable',
          'A partner service is not answering. Try again shortly',
        )
      : new ApiError(
          'server_fault',
          'Something went wrong on our side. Try again shortly',
        );
  }
}

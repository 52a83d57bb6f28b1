import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {notSignedIn, type CallerRequest} from '../platform/http/caller';
import {IS_PUBLIC} from '../platform/http/public.decorator';
import {SessionsService} from './sessions.service';
import {TokensService} from './tokens.service';

/**
 * Closes every route that is not `@Public()`. The session is looked up on each
 * call, so signing out or deleting the account takes effect at once in every process.
 */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokens: TokensService,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get(IS_PUBLIC, context.getHandler())) {
      return true;
    }
    const request = context.switchToHttp().getRequest<CallerRequest>();
    const token = /^Bearer (\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    const caller = token && this.tokens.access.read(token);
    if (!caller || !(await this.sessions.isOpen(caller))) {
      throw notSignedIn();
    }
    request.caller = caller;
    return true;
  }
}

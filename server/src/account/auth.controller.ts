import {Body, Controller, HttpCode, Post} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {
  refreshSchema,
  sessionSchema,
  signInSchema,
  tokensSchema,
  type Session,
  type Tokens,
} from '@tsumoreshi/core/api/auth';
import {createZodDto} from 'nestjs-zod';
import {SessionsService} from '../members/sessions.service';
import {Public} from '../platform/http/public.decorator';
import {byNetwork} from '../platform/rate-limits/rate-limit-keys';
import {RateLimit} from '../platform/rate-limits/rate-limit.decorator';
import {SignInService} from './sign-in.service';

class SignInDto extends createZodDto(signInSchema) {}
class RefreshDto extends createZodDto(refreshSchema) {}
class SessionDto extends createZodDto(sessionSchema) {}
class TokensDto extends createZodDto(tokensSchema) {}

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIns: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('session')
  @Public()
  @RateLimit('signIn', byNetwork)
  @HttpCode(200)
  @ApiOkResponse({type: SessionDto})
  open(@Body() signIn: SignInDto): Promise<Session> {
    return this.signIns.signIn(signIn);
  }

  @Post('refresh')
  @Public()
  @HttpCode(200)
  @ApiOkResponse({type: TokensDto})
  refresh(@Body() {refreshToken}: RefreshDto): Promise<Tokens> {
    return this.sessions.refresh(refreshToken);
  }

  @Post('sign-out')
  @Public()
  @HttpCode(204)
  close(@Body() {refreshToken}: RefreshDto): Promise<void> {
    return this.sessions.close(refreshToken);
  }
}

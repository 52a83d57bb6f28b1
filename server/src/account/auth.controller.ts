import {Body, Controller, HttpCode, Post} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {
  memberIdsSchema,
  refreshSchema,
  sessionSchema,
  signInSchema,
  tokensSchema,
  type MemberIds,
  type Session,
  type Tokens,
} from '@tsumoreshi/core/api/auth';
import {createZodDto} from 'nestjs-zod';
import {SessionsService} from '../members/sessions.service';
import {Public} from '../platform/http/public.decorator';
import {byNetwork} from '../platform/rate-limits/rate-limit-keys';
import {RateLimit} from '../platform/rate-limits/rate-limit.decorator';
import {ProfileService} from './profile.service';
import {SignInService} from './sign-in.service';

class SignInDto extends createZodDto(signInSchema) {}
class RefreshDto extends createZodDto(refreshSchema) {}
class SessionDto extends createZodDto(sessionSchema) {}
class TokensDto extends createZodDto(tokensSchema) {}
class MemberIdsDto extends createZodDto(memberIdsSchema) {}

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIns: SignInService,
    private readonly sessions: SessionsService,
    private readonly profiles: ProfileService,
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

  /** Public, because the phone that asks is signed out. Ids are random, so nobody can try a stranger's. */
  @Post('deleted-accounts')
  @Public()
  @RateLimit('signIn', byNetwork)
  @HttpCode(200)
  @ApiOkResponse({type: MemberIdsDto})
  async findDeleted(@Body() {memberIds}: MemberIdsDto): Promise<MemberIds> {
    return {memberIds: await this.profiles.findDeleted(memberIds)};
  }
}

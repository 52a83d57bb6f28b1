import {Module} from '@nestjs/common';
import {APP_GUARD} from '@nestjs/core';
import {TypeOrmModule} from '@nestjs/typeorm';
import {SessionCheck} from '../platform/http/caller';
import {AccessGuard} from './access.guard';
import {Member} from './member.entity';
import {MemberSession} from './session.entity';
import {SessionsService} from './sessions.service';
import {TokensService} from './tokens.service';

@Module({
  imports: [TypeOrmModule.forFeature([Member, MemberSession])],
  providers: [
    SessionsService,
    TokensService,
    {provide: SessionCheck, useExisting: SessionsService},
    {provide: APP_GUARD, useClass: AccessGuard},
  ],
  exports: [SessionsService, SessionCheck],
})
export class MembersModule {}

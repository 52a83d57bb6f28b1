import {Module} from '@nestjs/common';
import {APP_GUARD} from '@nestjs/core';
import {TypeOrmModule} from '@nestjs/typeorm';
import {SessionCheck} from '../platform/http/caller';
import {AccessGuard} from './access.guard';
import {CardHasher} from './card-hasher.service';
import {Member} from './member.entity';
import {SecretCheck} from './secret-check.entity';
import {MemberSession} from './session.entity';
import {SessionsService} from './sessions.service';
import {TokensService} from './tokens.service';

@Module({
  imports: [TypeOrmModule.forFeature([Member, MemberSession, SecretCheck])],
  providers: [
    CardHasher,
    SessionsService,
    TokensService,
    {provide: SessionCheck, useExisting: SessionsService},
    {provide: APP_GUARD, useClass: AccessGuard},
  ],
  exports: [CardHasher, SessionsService, SessionCheck, TokensService],
})
export class MembersModule {}

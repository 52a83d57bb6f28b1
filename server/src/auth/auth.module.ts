import {Module} from '@nestjs/common';
import {APP_GUARD} from '@nestjs/core';
import {TypeOrmModule} from '@nestjs/typeorm';
import {PartnersModule} from '../partners/partners.module';
import {AccessGuard} from './access.guard';
import {AuthController} from './auth.controller';
import {MemberSession} from './session.entity';
import {SessionsService} from './sessions.service';
import {TokensService} from './tokens.service';

@Module({
  imports: [TypeOrmModule.forFeature([MemberSession]), PartnersModule],
  controllers: [AuthController],
  providers: [
    SessionsService,
    TokensService,
    {provide: APP_GUARD, useClass: AccessGuard},
  ],
  exports: [SessionsService],
})
export class AuthModule {}

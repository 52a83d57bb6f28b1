import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {MembersModule} from '../members/members.module';
import {PartnersModule} from '../platform/partners/partners.module';
import {AuthController} from './auth.controller';
import {CardsService} from './cards.service';
import {DeletedAccount} from './deleted-account.entity';
import {ProfileController} from './profile.controller';
import {ProfileService} from './profile.service';
import {SignInService} from './sign-in.service';

@Module({
  imports: [
    MembersModule,
    PartnersModule,
    TypeOrmModule.forFeature([DeletedAccount]),
  ],
  controllers: [AuthController, ProfileController],
  providers: [SignInService, ProfileService, CardsService],
  exports: [ProfileService],
})
export class AccountModule {}

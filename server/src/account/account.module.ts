import {Module} from '@nestjs/common';
import {MembersModule} from '../members/members.module';
import {PartnersModule} from '../platform/partners/partners.module';
import {AuthController} from './auth.controller';
import {CardsService} from './cards.service';
import {ProfileController} from './profile.controller';
import {ProfileService} from './profile.service';
import {SignInService} from './sign-in.service';

@Module({
  imports: [MembersModule, PartnersModule],
  controllers: [AuthController, ProfileController],
  providers: [SignInService, ProfileService, CardsService],
  exports: [ProfileService],
})
export class AccountModule {}

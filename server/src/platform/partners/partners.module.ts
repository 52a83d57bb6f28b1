import {Module} from '@nestjs/common';
import {LoyaltyClient} from './loyalty.client';
import {PartnersController} from './partners.controller';
import {ReviewClient} from './review.client';
import {SignInClient} from './sign-in.client';

@Module({
  controllers: [PartnersController],
  providers: [LoyaltyClient, ReviewClient, SignInClient],
  exports: [LoyaltyClient, ReviewClient, SignInClient],
})
export class PartnersModule {}

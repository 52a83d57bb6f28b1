import {Module} from '@nestjs/common';
import {AccountModule} from '../account/account.module';
import {MembersModule} from '../members/members.module';
import {PartnersModule} from '../platform/partners/partners.module';
import {DeletionController} from './deletion.controller';
import {PrivacyController} from './privacy.controller';

@Module({
  imports: [AccountModule, MembersModule, PartnersModule],
  controllers: [DeletionController, PrivacyController],
})
export class PagesModule {}

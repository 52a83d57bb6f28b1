import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {HouseholdController} from './household.controller';
import {HouseholdsService} from './households.service';
import {InvitationEntity} from './invitation.entity';
import {InvitationsService} from './invitations.service';
import {JoiningController} from './joining.controller';
import {PersonEntity} from './person.entity';

@Module({
  imports: [TypeOrmModule.forFeature([PersonEntity, InvitationEntity])],
  controllers: [JoiningController, HouseholdController],
  providers: [HouseholdsService, InvitationsService],
})
export class HouseholdsModule {}

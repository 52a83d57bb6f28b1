import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {PartnersModule} from '../partners/partners.module';
import {CardsService} from './cards.service';
import {Member} from './member.entity';
import {MembersService} from './members.service';
import {ProfileController} from './profile.controller';

@Module({
  imports: [TypeOrmModule.forFeature([Member]), PartnersModule],
  controllers: [ProfileController],
  providers: [MembersService, CardsService],
})
export class ProfileModule {}

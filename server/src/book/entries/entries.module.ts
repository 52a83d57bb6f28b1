import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {PointsModule} from '../../points/points.module';
import {RecurringModule} from '../recurring/recurring.module';
import {ReviewSharesModule} from '../review-shares/review-shares.module';
import {EntriesController} from './entries.controller';
import {EntriesService} from './entries.service';
import {EntryEdit} from './entry-edit.entity';
import {EntryEntity} from './entry.entity';
import {LineItem} from './line-item.entity';
import {MovesService} from './moves.service';
import {RegistrationService} from './registration.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([EntryEntity, LineItem, EntryEdit]),
    PointsModule,
    RecurringModule,
    ReviewSharesModule,
  ],
  controllers: [EntriesController],
  providers: [EntriesService, MovesService, RegistrationService],
})
export class EntriesModule {}

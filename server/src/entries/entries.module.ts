import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {CorrectionsModule} from '../corrections/corrections.module';
import {PointsModule} from '../points/points.module';
import {RecurringModule} from '../recurring/recurring.module';
import {ReviewSharesModule} from '../review-shares/review-shares.module';
import {EntriesController} from './entries.controller';
import {EntriesService} from './entries.service';
import {EntryEdit} from './entry-edit.entity';
import {EntryEntity} from './entry.entity';
import {LineItem} from './line-item.entity';
import {RegistrationService} from './registration.service';
import {Tombstone} from './tombstone.entity';

@Module({
  imports: [
    TypeOrmModule.forFeature([EntryEntity, LineItem, EntryEdit, Tombstone]),
    CorrectionsModule,
    PointsModule,
    RecurringModule,
    ReviewSharesModule,
  ],
  controllers: [EntriesController],
  providers: [EntriesService, RegistrationService],
})
export class EntriesModule {}

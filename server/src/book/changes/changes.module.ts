import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {PointsModule} from '../../points/points.module';
import {RecurringModule} from '../recurring/recurring.module';
import {BookRevision} from './book-revision.entity';
import {ChangesController} from './changes.controller';
import {ChangesService} from './changes.service';
import {Tombstone} from './tombstone.entity';

@Module({
  imports: [
    TypeOrmModule.forFeature([BookRevision, Tombstone]),
    PointsModule,
    RecurringModule,
  ],
  controllers: [ChangesController],
  providers: [ChangesService],
})
export class ChangesModule {}

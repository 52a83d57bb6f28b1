import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {OccurrencesService} from './occurrences.service';
import {RecurringRule} from './recurring-rule.entity';
import {RecurringController} from './recurring.controller';
import {RecurringService} from './recurring.service';

@Module({
  imports: [TypeOrmModule.forFeature([RecurringRule])],
  controllers: [RecurringController],
  providers: [RecurringService, OccurrencesService],
  exports: [OccurrencesService],
})
export class RecurringModule {}

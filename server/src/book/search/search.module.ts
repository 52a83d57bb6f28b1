import {Module} from '@nestjs/common';
import {RecurringModule} from '../recurring/recurring.module';
import {SearchController} from './search.controller';
import {SearchService} from './search.service';

@Module({
  imports: [RecurringModule],
  controllers: [SearchController],
  providers: [SearchService],
})
export class SearchModule {}

import {Module} from '@nestjs/common';
import {BudgetsModule} from './budgets/budgets.module';
import {CategoriesModule} from './categories/categories.module';
import {CorrectionsModule} from './corrections/corrections.module';
import {EntriesModule} from './entries/entries.module';
import {ImportsModule} from './imports/imports.module';
import {MediaModule} from './media/media.module';
import {PointsModule} from './points/points.module';
import {RecurringModule} from './recurring/recurring.module';
import {ReviewSharesModule} from './review-shares/review-shares.module';
import {SearchModule} from './search/search.module';

/** Everything that a member keeps in the book, and the points that it earns. */
@Module({
  imports: [
    BudgetsModule,
    CategoriesModule,
    CorrectionsModule,
    EntriesModule,
    ImportsModule,
    MediaModule,
    PointsModule,
    RecurringModule,
    ReviewSharesModule,
    SearchModule,
  ],
})
export class BookModule {}

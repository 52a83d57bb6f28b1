import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {BookEntity} from './book.entity';
import {BudgetsModule} from './budgets/budgets.module';
import {CategoriesModule} from './categories/categories.module';
import {ChangesModule} from './changes/changes.module';
import {CorrectionsModule} from './corrections/corrections.module';
import {EntriesModule} from './entries/entries.module';
import {HouseholdsModule} from './households/households.module';
import {ImportsModule} from './imports/imports.module';
import {MediaModule} from './media/media.module';
import {ProductsModule} from './products/products.module';
import {RecurringModule} from './recurring/recurring.module';
import {ReviewSharesModule} from './review-shares/review-shares.module';
import {SearchModule} from './search/search.module';
import {BookSettingsController} from './settings/book-settings.controller';
import {BookSettingsService} from './settings/book-settings.service';

/** Books, and everything that is kept in them. */
@Module({
  imports: [
    TypeOrmModule.forFeature([BookEntity]),
    BudgetsModule,
    CategoriesModule,
    ChangesModule,
    CorrectionsModule,
    EntriesModule,
    HouseholdsModule,
    ImportsModule,
    MediaModule,
    ProductsModule,
    RecurringModule,
    ReviewSharesModule,
    SearchModule,
  ],
  controllers: [BookSettingsController],
  providers: [BookSettingsService],
})
export class BookModule {}

import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {AccountModule} from '../account/account.module';
import {AppModule} from '../app.module';
import {MediaModule} from '../book/media/media.module';
import {ProductEntity} from '../book/products/product.entity';
import {ProductsService} from '../book/products/products.service';
import {MembersModule} from '../members/members.module';
import {StuckJobsService} from '../platform/jobs/stuck-jobs.service';
import {DeleteAccountCommand} from './delete-account.command';
import {FailedJobsCommand} from './failed-jobs.command';
import {LoadProductsCommand} from './load-products.command';
import {MemberFinder} from './member-finder.service';
import {MemberPointsCommand} from './member-points.command';
import {MigrateCommand} from './migrate.command';
import {MovePhotosCommand} from './move-photos.command';
import {RetryJobsCommand} from './retry-jobs.command';

@Module({
  imports: [
    AppModule,
    AccountModule,
    MediaModule,
    MembersModule,
    TypeOrmModule.forFeature([ProductEntity]),
  ],
  providers: [
    ProductsService,
    StuckJobsService,
    MemberFinder,
    MigrateCommand,
    LoadProductsCommand,
    MovePhotosCommand,
    FailedJobsCommand,
    RetryJobsCommand,
    MemberPointsCommand,
    DeleteAccountCommand,
  ],
})
export class OperatorModule {}

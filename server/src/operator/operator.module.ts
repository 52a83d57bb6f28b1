import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {ProductEntity} from '../book/products/product.entity';
import {ProductsService} from '../book/products/products.service';
import {DatabaseModule} from '../platform/database/database.module';
import {StuckJobsService} from '../platform/jobs/stuck-jobs.service';
import {FailedJobsCommand} from './failed-jobs.command';
import {LoadProductsCommand} from './load-products.command';
import {MigrateCommand} from './migrate.command';
import {RetryJobsCommand} from './retry-jobs.command';

@Module({
  imports: [DatabaseModule, TypeOrmModule.forFeature([ProductEntity])],
  providers: [
    ProductsService,
    StuckJobsService,
    MigrateCommand,
    LoadProductsCommand,
    FailedJobsCommand,
    RetryJobsCommand,
  ],
})
export class OperatorModule {}

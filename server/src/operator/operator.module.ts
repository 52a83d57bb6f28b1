import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {DatabaseModule} from '../database/database.module';
import {StuckJobsService} from '../jobs/stuck-jobs.service';
import {ProductEntity} from '../products/product.entity';
import {ProductsService} from '../products/products.service';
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

import {Module} from '@nestjs/common';
import {APP_FILTER, APP_PIPE} from '@nestjs/core';
import {ZodValidationPipe} from 'nestjs-zod';
import {AuthModule} from './auth/auth.module';
import {BookModule} from './book.module';
import {DatabaseModule} from './database/database.module';
import {FaqModule} from './faq/faq.module';
import {HealthModule} from './health/health.module';
import {ErrorFilter} from './http/error.filter';
import {ListItemsPipe} from './http/list-items.pipe';
import {JobsModule} from './jobs/jobs.module';
import {MailModule} from './mail/mail.module';
import {ProductsModule} from './products/products.module';
import {ProfileModule} from './profile/profile.module';
import {RateLimitsModule} from './rate-limits/rate-limits.module';

@Module({
  imports: [
    DatabaseModule,
    JobsModule,
    RateLimitsModule,
    MailModule,
    HealthModule,
    AuthModule,
    ProfileModule,
    FaqModule,
    ProductsModule,
    BookModule,
  ],
  providers: [
    {provide: APP_PIPE, useClass: ListItemsPipe},
    {provide: APP_PIPE, useClass: ZodValidationPipe},
    {provide: APP_FILTER, useClass: ErrorFilter},
  ],
})
export class AppModule {}

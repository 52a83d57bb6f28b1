import {Module} from '@nestjs/common';
import {APP_FILTER, APP_PIPE} from '@nestjs/core';
import {ZodValidationPipe} from 'nestjs-zod';
import {AccountModule} from './account/account.module';
import {BookModule} from './book/book.module';
import {MembersModule} from './members/members.module';
import {PagesModule} from './pages/pages.module';
import {DatabaseModule} from './platform/database/database.module';
import {HealthModule} from './platform/health/health.module';
import {ErrorFilter} from './platform/http/error.filter';
import {ListItemsPipe} from './platform/http/list-items.pipe';
import {JobsModule} from './platform/jobs/jobs.module';
import {MailModule} from './platform/mail/mail.module';
import {RateLimitsModule} from './platform/rate-limits/rate-limits.module';
import {FaqModule} from './points/faq/faq.module';
import {PointsModule} from './points/points.module';

@Module({
  imports: [
    DatabaseModule,
    JobsModule,
    RateLimitsModule,
    MailModule,
    HealthModule,
    MembersModule,
    AccountModule,
    FaqModule,
    PointsModule,
    BookModule,
    PagesModule,
  ],
  providers: [
    {provide: APP_PIPE, useClass: ListItemsPipe},
    {provide: APP_PIPE, useClass: ZodValidationPipe},
    {provide: APP_FILTER, useClass: ErrorFilter},
  ],
})
export class AppModule {}

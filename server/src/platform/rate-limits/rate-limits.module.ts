import {Global, Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {RateLimitCount} from './rate-limit.entity';
import {RateLimitsService} from './rate-limits.service';

/** Global, so that `@RateLimit` is all a route needs. */
@Global()
@Module({
  imports: [TypeOrmModule.forFeature([RateLimitCount])],
  providers: [RateLimitsService],
  exports: [RateLimitsService],
})
export class RateLimitsModule {}

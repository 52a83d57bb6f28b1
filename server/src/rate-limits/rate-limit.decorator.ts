import {
  applyDecorators,
  Injectable,
  UseGuards,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import type {FastifyReply} from 'fastify';
import {ApiError} from '../common/api-error';
import {RateLimitsService, type RateLimitName} from './rate-limits.service';

const LimitName = Reflector.createDecorator<RateLimitName>();

@Injectable()
class RateLimitGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly limits: RateLimitsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const http = context.switchToHttp();
    const name = this.reflector.get(LimitName, context.getHandler());
    const wait = await this.limits.count(name, http.getRequest());
    if (wait > 0) {
      http.getResponse<FastifyReply>().header('retry-after', wait);
      throw new ApiError(
        'rate_limited',
        `Too many attempts. Try again in ${wait} seconds`,
      );
    }
    return true;
  }
}

/** Holds a route to the limit of that name in the settings. */
export const RateLimit = (name: RateLimitName): MethodDecorator =>
  applyDecorators(LimitName(name), UseGuards(RateLimitGuard));

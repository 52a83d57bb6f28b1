import {
  applyDecorators,
  Injectable,
  UseGuards,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {ApiError} from '@tsumoreshi/core/api/api-error';
import type {FastifyReply} from 'fastify';
import {EntityManager} from 'typeorm';
import {byMember, type RateLimitKey} from './rate-limit-keys';
import {RateLimitsService, type RateLimitName} from './rate-limits.service';

const Limit = Reflector.createDecorator<{
  name: RateLimitName;
  keyOf: RateLimitKey;
}>();

@Injectable()
class RateLimitGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly limits: RateLimitsService,
    private readonly manager: EntityManager,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const http = context.switchToHttp();
    const {name, keyOf} = this.reflector.get(Limit, context.getHandler());
    const wait = await this.limits.count(
      name,
      await keyOf(http.getRequest(), this.manager),
    );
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
export const RateLimit = (
  name: RateLimitName,
  keyOf = byMember,
): MethodDecorator =>
  applyDecorators(Limit({name, keyOf}), UseGuards(RateLimitGuard));

import {createParamDecorator} from '@nestjs/common';
import {callerOf} from '../platform/http/caller';

/** The id of the signed-in member. */
export const MemberId = createParamDecorator(
  (_data: unknown, context): string =>
    callerOf(context.switchToHttp().getRequest()).memberId,
);

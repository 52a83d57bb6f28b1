import {applyDecorators, SetMetadata} from '@nestjs/common';
import {ApiOperation} from '@nestjs/swagger';

export const IS_PUBLIC = Symbol('Public');

/** Opens a route to callers with no access token. Every other route is closed. */
export const Public = (): MethodDecorator =>
  applyDecorators(SetMetadata(IS_PUBLIC, true), ApiOperation({security: []}));

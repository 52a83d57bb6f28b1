import {Injectable, type PipeTransform} from '@nestjs/common';
import {ApiError} from '@tsumoreshi/core/api/api-error';
import {LIMITS} from '@tsumoreshi/core/limits';

function countListItems(body: unknown): number {
  let count = 0;
  // Not recursive, because JSON can nest deeper than the stack.
  const unvisited = [body];
  while (unvisited.length > 0 && count <= LIMITS.jsonListItems) {
    const value = unvisited.pop();
    if (typeof value === 'object' && value !== null) {
      count += Array.isArray(value) ? value.length : 0;
      for (const inner of Object.values(value)) {
        unvisited.push(inner);
      }
    }
  }
  return count;
}

/**
 * Runs before the schemas, which report every fault of every item: a megabyte
 * of empty objects in nested lists would cost them seconds and gigabytes.
 */
@Injectable()
export class ListItemsPipe implements PipeTransform {
  transform(value: unknown): unknown {
    if (countListItems(value) > LIMITS.jsonListItems) {
      throw new ApiError(
        'body_too_large',
        `The lists in a body can hold at most ${LIMITS.jsonListItems} items together`,
      );
    }
    return value;
  }
}

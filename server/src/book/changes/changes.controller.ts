import {Controller, Get, Query} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {
  changesQuerySchema,
  changesSchema,
  type Changes,
} from '@tsumoreshi/core/api/changes';
import {createZodDto} from 'nestjs-zod';
import {RequestedBook, type BookAccess} from '../book-access';
import {ChangesService} from './changes.service';

class ChangesQueryDto extends createZodDto(changesQuerySchema) {}
class ChangesDto extends createZodDto(changesSchema) {}

@Controller('changes')
export class ChangesController {
  constructor(private readonly changes: ChangesService) {}

  @Get()
  @ApiOkResponse({type: ChangesDto})
  read(
    @RequestedBook() access: BookAccess,
    @Query() {since}: ChangesQueryDto,
  ): Promise<Changes> {
    return this.changes.read(access, since);
  }
}

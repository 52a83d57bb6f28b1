import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Put,
} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {repeatable} from '@tsumoreshi/core/api/fields';
import {
  recurringFields,
  recurringSchema,
  type Recurring,
} from '@tsumoreshi/core/api/recurring';
import {createZodDto} from 'nestjs-zod';
import {IdParam} from '../../platform/http/id-param';
import {RequestedBook, type BookAccess} from '../book-access';
import {RecurringService} from './recurring.service';

class RecurringDto extends createZodDto(recurringSchema) {}
class RecurringChangeDto extends createZodDto(
  recurringFields.partial().extend(repeatable),
) {}

@Controller('recurring')
export class RecurringController {
  constructor(private readonly recurring: RecurringService) {}

  @Get()
  @ApiOkResponse({type: [RecurringDto]})
  list(@RequestedBook() access: BookAccess): Promise<Recurring[]> {
    return this.recurring.list(access);
  }

  @Put(':id')
  @ApiOkResponse({type: RecurringDto})
  save(
    @RequestedBook() access: BookAccess,
    @Param() {id}: IdParam,
    @Body() change: RecurringChangeDto,
  ): Promise<Recurring> {
    return this.recurring.save(access, id, change);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(
    @RequestedBook() access: BookAccess,
    @Param() {id}: IdParam,
  ): Promise<void> {
    return this.recurring.remove(access, id);
  }
}

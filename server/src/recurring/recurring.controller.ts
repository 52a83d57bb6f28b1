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
import {
  recurringChangeSchema,
  recurringSchema,
  type Recurring,
} from '@tsumoreshi/core/api/recurring';
import {createZodDto} from 'nestjs-zod';
import {MemberId} from '../auth/member-id.decorator';
import {IdParam} from '../book/id-param';
import {RecurringService} from './recurring.service';

class RecurringDto extends createZodDto(recurringSchema) {}
class RecurringChangeDto extends createZodDto(recurringChangeSchema) {}

@Controller('recurring')
export class RecurringController {
  constructor(private readonly recurring: RecurringService) {}

  @Get()
  @ApiOkResponse({type: [RecurringDto]})
  list(@MemberId() memberId: string): Promise<Recurring[]> {
    return this.recurring.list(memberId);
  }

  @Put(':id')
  @ApiOkResponse({type: RecurringDto})
  save(
    @MemberId() memberId: string,
    @Param() {id}: IdParam,
    @Body() change: RecurringChangeDto,
  ): Promise<Recurring> {
    return this.recurring.save(memberId, id, change);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@MemberId() memberId: string, @Param() {id}: IdParam): Promise<void> {
    return this.recurring.remove(memberId, id);
  }
}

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
  budgetChangeSchema,
  budgetSchema,
  type Budget,
} from '@tsumoreshi/core/api/budgets';
import {createZodDto} from 'nestjs-zod';
import {MemberId} from '../auth/member-id.decorator';
import {IdParam} from '../book/id-param';
import {BudgetsService} from './budgets.service';

class BudgetDto extends createZodDto(budgetSchema) {}
class BudgetChangeDto extends createZodDto(budgetChangeSchema) {}

@Controller('budgets')
export class BudgetsController {
  constructor(private readonly budgets: BudgetsService) {}

  @Get()
  @ApiOkResponse({type: [BudgetDto]})
  list(@MemberId() memberId: string): Promise<Budget[]> {
    return this.budgets.list(memberId);
  }

  @Put()
  @ApiOkResponse({type: BudgetDto})
  set(
    @MemberId() memberId: string,
    @Body() change: BudgetChangeDto,
  ): Promise<Budget> {
    return this.budgets.set(memberId, change);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@MemberId() memberId: string, @Param() {id}: IdParam): Promise<void> {
    return this.budgets.remove(memberId, id);
  }
}

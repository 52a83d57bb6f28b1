import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {
  budgetChangeSchema,
  budgetKeySchema,
  budgetQuerySchema,
  budgetSchema,
  type Budget,
} from '@tsumoreshi/core/api/budgets';
import {repeatable} from '@tsumoreshi/core/api/fields';
import {createZodDto} from 'nestjs-zod';
import {IdParam} from '../../platform/http/id-param';
import {RequestedBook, type BookAccess} from '../book-access';
import {BudgetsService} from './budgets.service';

class BudgetDto extends createZodDto(budgetSchema) {}
class BudgetQueryDto extends createZodDto(budgetQuerySchema) {}
class BudgetChangeDto extends createZodDto(
  budgetChangeSchema.extend(repeatable),
) {}
class BudgetKeyDto extends createZodDto(budgetKeySchema.extend(repeatable)) {}

@Controller('budgets')
export class BudgetsController {
  constructor(private readonly budgets: BudgetsService) {}

  @Get()
  @ApiOkResponse({type: [BudgetDto]})
  list(
    @RequestedBook() access: BookAccess,
    @Query() {month}: BudgetQueryDto,
  ): Promise<Budget[]> {
    return this.budgets.list(access, month);
  }

  @Put()
  @ApiOkResponse({type: BudgetDto})
  set(
    @RequestedBook() access: BookAccess,
    @Body() change: BudgetChangeDto,
  ): Promise<Budget> {
    return this.budgets.set(access, change);
  }

  @Post('clear')
  @HttpCode(204)
  clear(
    @RequestedBook() access: BookAccess,
    @Body() key: BudgetKeyDto,
  ): Promise<void> {
    return this.budgets.clear(access, key);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(
    @RequestedBook() access: BookAccess,
    @Param() {id}: IdParam,
  ): Promise<void> {
    return this.budgets.remove(access, id);
  }
}

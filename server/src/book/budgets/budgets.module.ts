import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {BudgetEntity} from './budget.entity';
import {BudgetsController} from './budgets.controller';
import {BudgetsService} from './budgets.service';

@Module({
  imports: [TypeOrmModule.forFeature([BudgetEntity])],
  controllers: [BudgetsController],
  providers: [BudgetsService],
})
export class BudgetsModule {}

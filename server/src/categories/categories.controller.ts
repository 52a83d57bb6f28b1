import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Post,
  Put,
} from '@nestjs/common';
import {ApiCreatedResponse, ApiOkResponse} from '@nestjs/swagger';
import {
  categoryChangeSchema,
  categoryOrderSchema,
  categorySchema,
  newCategorySchema,
  type Category,
} from '@tsumoreshi/core/api/categories';
import {createZodDto} from 'nestjs-zod';
import {MemberId} from '../auth/member-id.decorator';
import {IdParam} from '../book/id-param';
import {CategoriesService} from './categories.service';

class CategoryDto extends createZodDto(categorySchema) {}
class NewCategoryDto extends createZodDto(newCategorySchema) {}
class CategoryChangeDto extends createZodDto(categoryChangeSchema) {}
class CategoryOrderDto extends createZodDto(categoryOrderSchema) {}

@Controller('categories')
export class CategoriesController {
  constructor(private readonly categories: CategoriesService) {}

  @Get()
  @ApiOkResponse({type: [CategoryDto]})
  list(@MemberId() memberId: string): Promise<Category[]> {
    return this.categories.list(memberId);
  }

  @Post()
  @ApiCreatedResponse({type: CategoryDto})
  add(
    @MemberId() memberId: string,
    @Body() category: NewCategoryDto,
  ): Promise<Category> {
    return this.categories.add(memberId, category);
  }

  @Put('order')
  @ApiOkResponse({type: [CategoryDto]})
  order(
    @MemberId() memberId: string,
    @Body() order: CategoryOrderDto,
  ): Promise<Category[]> {
    return this.categories.order(memberId, order);
  }

  @Put(':id')
  @ApiOkResponse({type: CategoryDto})
  change(
    @MemberId() memberId: string,
    @Param() {id}: IdParam,
    @Body() change: CategoryChangeDto,
  ): Promise<Category> {
    return this.categories.change(memberId, id, change);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@MemberId() memberId: string, @Param() {id}: IdParam): Promise<void> {
    return this.categories.remove(memberId, id);
  }
}

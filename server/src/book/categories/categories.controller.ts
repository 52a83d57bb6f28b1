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
import {repeatable} from '@tsumoreshi/core/api/fields';
import {createZodDto} from 'nestjs-zod';
import {IdParam} from '../../platform/http/id-param';
import {RequestedBook, type BookAccess} from '../book-access';
import {CategoriesService} from './categories.service';

class CategoryDto extends createZodDto(categorySchema) {}
class NewCategoryDto extends createZodDto(newCategorySchema) {}
class CategoryChangeDto extends createZodDto(
  categoryChangeSchema.extend(repeatable),
) {}
class CategoryOrderDto extends createZodDto(
  categoryOrderSchema.extend(repeatable),
) {}

@Controller('categories')
export class CategoriesController {
  constructor(private readonly categories: CategoriesService) {}

  @Get()
  @ApiOkResponse({type: [CategoryDto]})
  list(@RequestedBook() access: BookAccess): Promise<Category[]> {
    return this.categories.list(access);
  }

  @Post()
  @ApiCreatedResponse({type: CategoryDto})
  add(
    @RequestedBook() access: BookAccess,
    @Body() category: NewCategoryDto,
  ): Promise<Category> {
    return this.categories.add(access, category);
  }

  @Put('order')
  @ApiOkResponse({type: [CategoryDto]})
  order(
    @RequestedBook() access: BookAccess,
    @Body() order: CategoryOrderDto,
  ): Promise<Category[]> {
    return this.categories.order(access, order);
  }

  @Put(':id')
  @ApiOkResponse({type: CategoryDto})
  change(
    @RequestedBook() access: BookAccess,
    @Param() {id}: IdParam,
    @Body() change: CategoryChangeDto,
  ): Promise<Category> {
    return this.categories.change(access, id, change);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(
    @RequestedBook() access: BookAccess,
    @Param() {id}: IdParam,
  ): Promise<void> {
    return this.categories.remove(access, id);
  }
}

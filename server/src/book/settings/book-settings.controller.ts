import {Body, Controller, Put} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {
  bookChangeSchema,
  bookSchema,
  type Book,
} from '@tsumoreshi/core/api/books';
import {repeatable} from '@tsumoreshi/core/api/fields';
import {createZodDto} from 'nestjs-zod';
import {RequestedBook, type BookAccess} from '../book-access';
import {BookSettingsService} from './book-settings.service';

class BookDto extends createZodDto(bookSchema) {}
class BookChangeDto extends createZodDto(bookChangeSchema.extend(repeatable)) {}

@Controller('book')
export class BookSettingsController {
  constructor(private readonly settings: BookSettingsService) {}

  @Put()
  @ApiOkResponse({type: BookDto})
  change(
    @RequestedBook() access: BookAccess,
    @Body() change: BookChangeDto,
  ): Promise<Book> {
    return this.settings.change(access, change);
  }
}

import {Controller, Get} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {
  correctionsSchema,
  type Corrections,
} from '@tsumoreshi/core/api/corrections';
import {createZodDto} from 'nestjs-zod';
import {EntityManager} from 'typeorm';
import {RequestedBook, type BookAccess} from '../book-access';
import {readCorrections} from './corrections';

class CorrectionsDto extends createZodDto(correctionsSchema) {}

@Controller('corrections')
export class CorrectionsController {
  constructor(private readonly manager: EntityManager) {}

  @Get()
  @ApiOkResponse({type: CorrectionsDto})
  list(@RequestedBook() {bookId}: BookAccess): Promise<Corrections> {
    return readCorrections({manager: this.manager, bookId});
  }
}

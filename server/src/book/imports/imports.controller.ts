import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Post,
} from '@nestjs/common';
import {ApiCreatedResponse, ApiOkResponse} from '@nestjs/swagger';
import {
  bookedPurchaseSchema,
  importBatchSchema,
  importProgressSchema,
  importSchema,
  knownRowsSchema,
  newImportSchema,
  rowKeysSchema,
  twinQuerySchema,
  type BookedPurchase,
  type Import,
  type ImportProgress,
  type KnownRows,
} from '@tsumoreshi/core/api/imports';
import {createZodDto} from 'nestjs-zod';
import {IdParam} from '../../platform/http/id-param';
import {RequestedBook, type BookAccess} from '../book-access';
import {ImportsService} from './imports.service';

class ImportDto extends createZodDto(importSchema) {}
class NewImportDto extends createZodDto(newImportSchema) {}
class RowKeysDto extends createZodDto(rowKeysSchema) {}
class KnownRowsDto extends createZodDto(knownRowsSchema) {}
class TwinQueryDto extends createZodDto(twinQuerySchema) {}
class BookedPurchaseDto extends createZodDto(bookedPurchaseSchema) {}
class ImportBatchDto extends createZodDto(importBatchSchema) {}
class ImportProgressDto extends createZodDto(importProgressSchema) {}

@Controller('imports')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Get()
  @ApiOkResponse({type: [ImportDto]})
  list(@RequestedBook() access: BookAccess): Promise<Import[]> {
    return this.imports.list(access);
  }

  @Post('known-rows')
  @HttpCode(200)
  @ApiOkResponse({type: KnownRowsDto})
  findKnownRows(
    @RequestedBook() access: BookAccess,
    @Body() {rowKeys}: RowKeysDto,
  ): Promise<KnownRows> {
    return this.imports.findKnownRows(access, rowKeys);
  }

  @Post('booked-purchases')
  @HttpCode(200)
  @ApiOkResponse({type: [BookedPurchaseDto]})
  findBookedPurchases(
    @RequestedBook() access: BookAccess,
    @Body() query: TwinQueryDto,
  ): Promise<BookedPurchase[]> {
    return this.imports.findBookedPurchases(access, query);
  }

  @Post()
  @ApiCreatedResponse({type: ImportDto})
  start(
    @RequestedBook() access: BookAccess,
    @Body() start: NewImportDto,
  ): Promise<Import> {
    return this.imports.start(access, start);
  }

  @Post(':id/entries')
  @HttpCode(200)
  @ApiOkResponse({type: ImportProgressDto})
  addEntries(
    @RequestedBook() access: BookAccess,
    @Param() {id}: IdParam,
    @Body() batch: ImportBatchDto,
  ): Promise<ImportProgress> {
    return this.imports.addEntries(access, id, batch);
  }

  @Delete(':id')
  @HttpCode(204)
  undo(
    @RequestedBook() access: BookAccess,
    @Param() {id}: IdParam,
  ): Promise<void> {
    return this.imports.undo(access, id);
  }
}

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
  importBatchSchema,
  importProgressSchema,
  importSchema,
  newImportSchema,
  rowKeysSchema,
  type Import,
  type ImportProgress,
} from '@tsumoreshi/core/api/imports';
import {createZodDto} from 'nestjs-zod';
import {MemberId} from '../auth/member-id.decorator';
import {IdParam} from '../book/id-param';
import {ImportsService} from './imports.service';

class ImportDto extends createZodDto(importSchema) {}
class NewImportDto extends createZodDto(newImportSchema) {}
class RowKeysDto extends createZodDto(rowKeysSchema) {}
class ImportBatchDto extends createZodDto(importBatchSchema) {}
class ImportProgressDto extends createZodDto(importProgressSchema) {}

@Controller('imports')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Get()
  @ApiOkResponse({type: [ImportDto]})
  list(@MemberId() memberId: string): Promise<Import[]> {
    return this.imports.list(memberId);
  }

  @Post('known-rows')
  @HttpCode(200)
  @ApiOkResponse({type: RowKeysDto})
  async findKnownRows(
    @MemberId() memberId: string,
    @Body() {rowKeys}: RowKeysDto,
  ): Promise<RowKeysDto> {
    return {rowKeys: await this.imports.findKnownRows(memberId, rowKeys)};
  }

  @Post()
  @ApiCreatedResponse({type: ImportDto})
  start(
    @MemberId() memberId: string,
    @Body() start: NewImportDto,
  ): Promise<Import> {
    return this.imports.start(memberId, start);
  }

  @Post(':id/entries')
  @HttpCode(200)
  @ApiOkResponse({type: ImportProgressDto})
  addEntries(
    @MemberId() memberId: string,
    @Param() {id}: IdParam,
    @Body() {entries}: ImportBatchDto,
  ): Promise<ImportProgress> {
    return this.imports.addEntries(memberId, id, entries);
  }

  @Delete(':id')
  @HttpCode(204)
  undo(@MemberId() memberId: string, @Param() {id}: IdParam): Promise<void> {
    return this.imports.undo(memberId, id);
  }
}

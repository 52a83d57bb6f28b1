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
import {ApiCreatedResponse, ApiOkResponse} from '@nestjs/swagger';
import {
  entryChangeSchema,
  entryDeletionSchema,
  entryPageSchema,
  entryQuerySchema,
  entrySchema,
  newEntrySchema,
  registrationSchema,
  type Entry,
  type EntryPage,
  type Registration,
} from '@tsumoreshi/core/api/entries';
import {entryMoveSchema} from '@tsumoreshi/core/api/households';
import {createZodDto} from 'nestjs-zod';
import {IdParam} from '../../platform/http/id-param';
import {RequestedBook, type BookAccess} from '../book-access';
import {EntriesService} from './entries.service';
import {MovesService} from './moves.service';
import {RegistrationService} from './registration.service';

class EntryDto extends createZodDto(entrySchema) {}
class NewEntryDto extends createZodDto(newEntrySchema) {}
class EntryChangeDto extends createZodDto(entryChangeSchema) {}
class EntryDeletionDto extends createZodDto(entryDeletionSchema) {}
class EntryMoveDto extends createZodDto(entryMoveSchema) {}
class EntryQueryDto extends createZodDto(entryQuerySchema) {}
class EntryPageDto extends createZodDto(entryPageSchema) {}
class RegistrationDto extends createZodDto(registrationSchema) {}

@Controller('entries')
export class EntriesController {
  constructor(
    private readonly entries: EntriesService,
    private readonly moves: MovesService,
    private readonly registration: RegistrationService,
  ) {}

  @Get()
  @ApiOkResponse({type: EntryPageDto})
  list(
    @RequestedBook() access: BookAccess,
    @Query() query: EntryQueryDto,
  ): Promise<EntryPage> {
    return this.entries.list(access, query);
  }

  @Post()
  @ApiCreatedResponse({type: RegistrationDto})
  add(
    @RequestedBook() access: BookAccess,
    @Body() entry: NewEntryDto,
  ): Promise<Registration> {
    return this.registration.register(access, entry);
  }

  @Get(':id')
  @ApiOkResponse({type: EntryDto})
  read(
    @RequestedBook() access: BookAccess,
    @Param() {id}: IdParam,
  ): Promise<Entry> {
    return this.entries.read(access, id);
  }

  @Put(':id')
  @ApiOkResponse({type: EntryDto})
  change(
    @RequestedBook() access: BookAccess,
    @Param() {id}: IdParam,
    @Body() change: EntryChangeDto,
  ): Promise<Entry> {
    return this.entries.change(access, id, change);
  }

  @Post(':id/move')
  @HttpCode(200)
  @ApiOkResponse({type: EntryDto})
  move(
    @RequestedBook() access: BookAccess,
    @Param() {id}: IdParam,
    @Body() move: EntryMoveDto,
  ): Promise<Entry> {
    return this.moves.move(access, id, move);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(
    @RequestedBook() access: BookAccess,
    @Param() {id}: IdParam,
    @Query() {baseVersion}: EntryDeletionDto,
  ): Promise<void> {
    return this.entries.remove(access, id, baseVersion);
  }
}

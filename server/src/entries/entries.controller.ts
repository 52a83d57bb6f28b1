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
  entryPageSchema,
  entryQuerySchema,
  entrySchema,
  newEntrySchema,
  registrationSchema,
  type Entry,
  type EntryPage,
  type Registration,
} from '@tsumoreshi/core/api/entries';
import {createZodDto} from 'nestjs-zod';
import {MemberId} from '../auth/member-id.decorator';
import {IdParam} from '../book/id-param';
import {EntriesService} from './entries.service';
import {RegistrationService} from './registration.service';

class EntryDto extends createZodDto(entrySchema) {}
class NewEntryDto extends createZodDto(newEntrySchema) {}
class EntryChangeDto extends createZodDto(entryChangeSchema) {}
class EntryQueryDto extends createZodDto(entryQuerySchema) {}
class EntryPageDto extends createZodDto(entryPageSchema) {}
class RegistrationDto extends createZodDto(registrationSchema) {}

@Controller('entries')
export class EntriesController {
  constructor(
    private readonly entries: EntriesService,
    private readonly registration: RegistrationService,
  ) {}

  @Get()
  @ApiOkResponse({type: EntryPageDto})
  list(
    @MemberId() memberId: string,
    @Query() query: EntryQueryDto,
  ): Promise<EntryPage> {
    return this.entries.list(memberId, query);
  }

  @Post()
  @ApiCreatedResponse({type: RegistrationDto})
  add(
    @MemberId() memberId: string,
    @Body() entry: NewEntryDto,
  ): Promise<Registration> {
    return this.registration.register(memberId, entry);
  }

  @Get(':id')
  @ApiOkResponse({type: EntryDto})
  read(@MemberId() memberId: string, @Param() {id}: IdParam): Promise<Entry> {
    return this.entries.read(memberId, id);
  }

  @Put(':id')
  @ApiOkResponse({type: EntryDto})
  change(
    @MemberId() memberId: string,
    @Param() {id}: IdParam,
    @Body() change: EntryChangeDto,
  ): Promise<Entry> {
    return this.entries.change(memberId, id, change);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@MemberId() memberId: string, @Param() {id}: IdParam): Promise<void> {
    return this.entries.remove(memberId, id);
  }
}

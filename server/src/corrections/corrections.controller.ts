import {Controller, Get} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {
  correctionsSchema,
  type Corrections,
} from '@tsumoreshi/core/api/corrections';
import {createZodDto} from 'nestjs-zod';
import {MemberId} from '../auth/member-id.decorator';
import {CorrectionsService} from './corrections.service';

class CorrectionsDto extends createZodDto(correctionsSchema) {}

@Controller('corrections')
export class CorrectionsController {
  constructor(private readonly corrections: CorrectionsService) {}

  @Get()
  @ApiOkResponse({type: CorrectionsDto})
  list(@MemberId() memberId: string): Promise<Corrections> {
    return this.corrections.list(memberId);
  }
}

import {Controller, Get, Inject, Query} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {
  faqItemSchema,
  faqQuerySchema,
  type FaqItem,
} from '@tsumoreshi/core/api/faq';
import {createZodDto} from 'nestjs-zod';
import {SETTINGS, type Settings} from '../../platform/settings/settings';
import {MonthRules} from '../month-rules.service';
import {writeFaq} from './write-faq';

class FaqQueryDto extends createZodDto(faqQuerySchema) {}
class FaqItemDto extends createZodDto(faqItemSchema) {}

@Controller('faq')
export class FaqController {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly rules: MonthRules,
  ) {}

  @Get()
  @ApiOkResponse({type: [FaqItemDto]})
  async list(@Query() {language}: FaqQueryDto): Promise<FaqItem[]> {
    const {loyalty, review} = this.settings;
    return writeFaq(language, {
      ...(await this.rules.current()),
      programme: loyalty.name,
      reviewService: review.name,
    });
  }
}

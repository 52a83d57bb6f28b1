import {Controller, Get, Inject, Query} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {
  faqItemSchema,
  faqQuerySchema,
  type FaqItem,
} from '@tsumoreshi/core/api/faq';
import {createZodDto} from 'nestjs-zod';
import {SETTINGS, type Settings} from '../../platform/settings/settings';
import {writeFaq} from './write-faq';

class FaqQueryDto extends createZodDto(faqQuerySchema) {}
class FaqItemDto extends createZodDto(faqItemSchema) {}

@Controller('faq')
export class FaqController {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  @Get()
  @ApiOkResponse({type: [FaqItemDto]})
  list(@Query() {language}: FaqQueryDto): FaqItem[] {
    const {pointRules, loyalty, review} = this.settings;
    return writeFaq(language, {
      ...pointRules,
      programme: loyalty.name,
      reviewService: review.name,
    });
  }
}

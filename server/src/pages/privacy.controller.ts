import {Controller, Get, Inject, Query, Res} from '@nestjs/common';
import {ApiExcludeController} from '@nestjs/swagger';
import type {Language} from '@tsumoreshi/core/book/starter-categories';
import type {FastifyReply} from 'fastify';
import {Public} from '../platform/http/public.decorator';
import {SETTINGS, type Settings} from '../platform/settings/settings';
import {DELETION_WORDS} from './deletion-words';
import {html} from './html';
import {PageQueryDto, sectionOf, sendPage} from './page';
import {en} from './privacy.en';
import {ja} from './privacy.ja';

@Controller()
@ApiExcludeController()
export class PrivacyController {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  @Get('privacy')
  @Public()
  privacy(@Query() {language}: PageQueryDto, @Res() reply: FastifyReply): void {
    const {privacyUrl} = this.settings.operator;
    if (privacyUrl) {
      reply.redirect(privacyUrl, 302);
      return;
    }
    const {title, lead, sections, contact} = this.wordsIn(language);
    const body = html`${sections.map(sectionOf)}
      <a class="button" href="contact?language=${language}">${contact.title}</a>
      <a class="button quiet" href="delete-account?language=${language}"
        >${DELETION_WORDS[language].title}</a
      >`;
    sendPage(reply, {language, title, lead, body});
  }

  @Get('contact')
  @Public()
  contact(@Query() {language}: PageQueryDto, @Res() reply: FastifyReply): void {
    const {email} = this.settings.operator;
    const body = html`<a class="button" href="mailto:${email}">${email}</a>`;
    sendPage(reply, {language, ...this.wordsIn(language).contact, body});
  }

  private wordsIn(language: Language) {
    const {operator, loyalty, review} = this.settings;
    return {en, ja}[language]({
      operator: operator.name,
      programme: loyalty.name,
      reviewService: review.name,
    });
  }
}

import {
  Body,
  Controller,
  Get,
  HttpCode,
  Inject,
  Post,
  Query,
  Req,
  Res,
  UseFilters,
} from '@nestjs/common';
import {ApiExcludeController} from '@nestjs/swagger';
import {ApiError} from '@tsumoreshi/core/api/api-error';
import {signInSchema} from '@tsumoreshi/core/api/auth';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {createZodDto} from 'nestjs-zod';
import {EntityManager} from 'typeorm';
import {z} from 'zod';
import {ProfileService} from '../account/profile.service';
import {Member} from '../members/member.entity';
import {TokensService} from '../members/tokens.service';
import {Public} from '../platform/http/public.decorator';
import {SignInClient} from '../platform/partners/sign-in.client';
import {byNetwork} from '../platform/rate-limits/rate-limit-keys';
import {RateLimit} from '../platform/rate-limits/rate-limit.decorator';
import {SETTINGS, type Settings} from '../platform/settings/settings';
import {DeletionErrorFilter} from './deletion-error.filter';
import {sendEnding, sendQuestion, sendStart} from './deletion-pages';
import {startVisit, visitOf} from './deletion-visit';
import {PageQueryDto} from './page';

/** Where the partner sends a member back to. */
export const DELETION_REDIRECT_PATH = '/delete-account/confirm';

class ReturnDto extends createZodDto(
  z.object({code: signInSchema.shape.code, state: z.string()}),
) {}

const lapsed = () =>
  new ApiError('invalid_input', 'This browser has not signed in');

/** Deleting an account without the app. It opens no session, and enrols nobody. */
@Controller('delete-account')
@ApiExcludeController()
@UseFilters(DeletionErrorFilter)
export class DeletionController {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly manager: EntityManager,
    private readonly partner: SignInClient,
    private readonly profiles: ProfileService,
    private readonly tokens: TokensService,
  ) {}

  /** Absent until the operator has registered one with the partner. */
  private get redirectUri(): string | undefined {
    return this.settings.signIn.redirectUris.find(uri =>
      uri.endsWith(DELETION_REDIRECT_PATH),
    );
  }

  @Get()
  @Public()
  start(@Query() {language}: PageQueryDto, @Res() reply: FastifyReply): void {
    const {email} = this.settings.operator;
    sendStart(reply, language, this.redirectUri ? undefined : email);
  }

  @Get('sign-in')
  @Public()
  async signIn(
    @Query() {language}: PageQueryDto,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const {redirectUri} = this;
    if (!redirectUri) {
      throw lapsed();
    }
    const visit = startVisit(reply, language);
    reply.redirect(await this.partner.pageFor({...visit, redirectUri}), 303);
  }

  @Get('confirm')
  @Public()
  @RateLimit('signIn', byNetwork)
  async ask(
    @Query() {code, state}: ReturnDto,
    @Req() request: FastifyRequest,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const {redirectUri} = this;
    const visit = visitOf(request);
    if (!redirectUri || visit?.state !== state) {
      throw lapsed();
    }
    const account = await this.partner.identify({...visit, code, redirectUri});
    const member = await this.manager.findOneBy(Member, {
      authUserId: account.id,
    });
    if (!member) {
      sendEnding(reply, visit.language, 'noAccount');
      return;
    }
    sendQuestion(reply, visit.language, {
      name: account.email ?? account.id,
      token: this.tokens.deletion.sign({
        memberId: member.id,
        sessionId: visit.id,
        generation: 1,
      }),
    });
  }

  /** Takes the question's token together with the cookie of the browser that was asked. Another site has neither. */
  @Post('confirm')
  @Public()
  @HttpCode(200)
  async confirm(
    @Body() form: unknown,
    @Req() request: FastifyRequest,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const visit = visitOf(request);
    const fields = new URLSearchParams(
      typeof form === 'string' ? form.trim() : '',
    );
    const grant = this.tokens.deletion.read(fields.get('token') ?? '');
    if (!visit || grant?.sessionId !== visit.id) {
      throw lapsed();
    }
    await this.profiles.deleteAccount(grant.memberId).catch(async error => {
      // A second tap finds the account gone.
      if (await this.manager.existsBy(Member, {id: grant.memberId})) {
        throw error;
      }
    });
    sendEnding(reply, visit.language, 'deleted');
  }
}

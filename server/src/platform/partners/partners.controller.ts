import {Controller, Get, Inject} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {partnersSchema, type Partners} from '@tsumoreshi/core/api/auth';
import {createZodDto} from 'nestjs-zod';
import {Public} from '../http/public.decorator';
import {SETTINGS, type Settings} from '../settings/settings';
import {SignInClient} from './sign-in.client';

class PartnersDto extends createZodDto(partnersSchema) {}

@Controller('partners')
export class PartnersController {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly signIn: SignInClient,
  ) {}

  @Get()
  @Public()
  @ApiOkResponse({type: PartnersDto})
  async read(): Promise<Partners> {
    const {loyalty, review} = this.settings;
    return {
      signIn: await this.signIn.describe(),
      programmeName: loyalty.name,
      cardRegistrationUrl: loyalty.cardRegistrationUrl,
      reviewServiceName: review.name,
    };
  }
}

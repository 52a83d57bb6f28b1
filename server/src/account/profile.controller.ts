import {
  Body,
  Controller,
  Delete,
  Get,
  Headers,
  HttpCode,
  Post,
  Put,
} from '@nestjs/common';
import {ApiHeader, ApiOkResponse} from '@nestjs/swagger';
import {repeatable} from '@tsumoreshi/core/api/fields';
import {
  cardLinkSchema,
  profileChangeSchema,
  profileSchema,
  type Profile,
} from '@tsumoreshi/core/api/profile';
import {createZodDto} from 'nestjs-zod';
import {byPartnerAccount} from '../members/by-partner-account';
import {MemberId} from '../members/member-id.decorator';
import {RateLimit} from '../platform/rate-limits/rate-limit.decorator';
import {CardsService} from './cards.service';
import {ProfileService} from './profile.service';

class ProfileDto extends createZodDto(profileSchema) {}
class ProfileChangeDto extends createZodDto(
  profileChangeSchema.extend(repeatable),
) {}
class CardLinkDto extends createZodDto(cardLinkSchema) {}

@Controller()
export class ProfileController {
  constructor(
    private readonly profiles: ProfileService,
    private readonly cards: CardsService,
  ) {}

  @Get('profile')
  @ApiOkResponse({type: ProfileDto})
  read(@MemberId() memberId: string): Promise<Profile> {
    return this.profiles.read(memberId);
  }

  @Put('profile')
  @ApiOkResponse({type: ProfileDto})
  change(
    @MemberId() memberId: string,
    @Body() change: ProfileChangeDto,
  ): Promise<Profile> {
    return this.profiles.change(memberId, change);
  }

  @Post('card/link')
  @RateLimit('cardLink', byPartnerAccount)
  @HttpCode(200)
  @ApiHeader({name: 'accept-language', required: false})
  @ApiOkResponse({type: ProfileDto})
  linkCard(
    @MemberId() memberId: string,
    @Body() {cardNumber}: CardLinkDto,
    @Headers('accept-language') languages?: string,
  ): Promise<Profile> {
    return this.cards.link(memberId, cardNumber, languages ?? 'ja');
  }

  @Delete('card/link')
  @ApiOkResponse({type: ProfileDto})
  unlinkCard(@MemberId() memberId: string): Promise<Profile> {
    return this.cards.unlink(memberId);
  }

  @Delete('account')
  @HttpCode(204)
  deleteAccount(@MemberId() memberId: string): Promise<void> {
    return this.profiles.deleteAccount(memberId);
  }
}

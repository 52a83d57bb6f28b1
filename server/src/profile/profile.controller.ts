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
import {
  cardLinkSchema,
  profileChangeSchema,
  profileSchema,
  type Profile,
} from '@tsumoreshi/core/api/profile';
import {createZodDto} from 'nestjs-zod';
import {MemberId} from '../auth/member-id.decorator';
import {RateLimit} from '../rate-limits/rate-limit.decorator';
import {CardsService} from './cards.service';
import {MembersService} from './members.service';
import {profileOf} from './profile-of';

class ProfileDto extends createZodDto(profileSchema) {}
class ProfileChangeDto extends createZodDto(profileChangeSchema) {}
class CardLinkDto extends createZodDto(cardLinkSchema) {}

@Controller()
export class ProfileController {
  constructor(
    private readonly members: MembersService,
    private readonly cards: CardsService,
  ) {}

  @Get('profile')
  @ApiOkResponse({type: ProfileDto})
  async read(@MemberId() memberId: string): Promise<Profile> {
    return profileOf(await this.members.read(memberId));
  }

  @Put('profile')
  @ApiOkResponse({type: ProfileDto})
  async change(
    @MemberId() memberId: string,
    @Body() change: ProfileChangeDto,
  ): Promise<Profile> {
    return profileOf(await this.members.change(memberId, change));
  }

  @Post('card/link')
  @RateLimit('cardLink')
  @HttpCode(200)
  @ApiHeader({name: 'accept-language', required: false})
  @ApiOkResponse({type: ProfileDto})
  async linkCard(
    @MemberId() memberId: string,
    @Body() {cardNumber}: CardLinkDto,
    @Headers('accept-language') languages?: string,
  ): Promise<Profile> {
    return profileOf(
      await this.cards.link(memberId, cardNumber, languages ?? 'ja'),
    );
  }

  @Delete('card/link')
  @ApiOkResponse({type: ProfileDto})
  async unlinkCard(@MemberId() memberId: string): Promise<Profile> {
    return profileOf(await this.cards.unlink(memberId));
  }

  @Delete('account')
  @HttpCode(204)
  deleteAccount(@MemberId() memberId: string): Promise<void> {
    return this.members.remove(memberId);
  }
}

import {Body, Controller, HttpCode, Post} from '@nestjs/common';
import {ApiCreatedResponse, ApiOkResponse} from '@nestjs/swagger';
import {
  invitationCodeSchema,
  invitationPreviewSchema,
  joiningSchema,
  newHouseholdSchema,
  type Household,
  type InvitationPreview,
} from '@tsumoreshi/core/api/households';
import {createZodDto} from 'nestjs-zod';
import {byPartnerAccount} from '../../members/by-partner-account';
import {MemberId} from '../../members/member-id.decorator';
import {RateLimit} from '../../platform/rate-limits/rate-limit.decorator';
import {HouseholdDto} from './household.dto';
import {HouseholdsService} from './households.service';
import {InvitationsService} from './invitations.service';

class NewHouseholdDto extends createZodDto(newHouseholdSchema) {}
class InvitationCodeDto extends createZodDto(invitationCodeSchema) {}
class InvitationPreviewDto extends createZodDto(invitationPreviewSchema) {}
class JoiningDto extends createZodDto(joiningSchema) {}

/** The ways into a household, for a member who has none. */
@Controller('households')
export class JoiningController {
  constructor(
    private readonly households: HouseholdsService,
    private readonly invitations: InvitationsService,
  ) {}

  @Post()
  @ApiCreatedResponse({type: HouseholdDto})
  start(
    @MemberId() memberId: string,
    @Body() start: NewHouseholdDto,
  ): Promise<Household> {
    return this.households.start(memberId, start);
  }

  @Post('preview')
  @RateLimit('invitation', byPartnerAccount)
  @HttpCode(200)
  @ApiOkResponse({type: InvitationPreviewDto})
  preview(
    @MemberId() memberId: string,
    @Body() {code}: InvitationCodeDto,
  ): Promise<InvitationPreview> {
    return this.invitations.preview(memberId, code);
  }

  @Post('join')
  @RateLimit('invitation', byPartnerAccount)
  @HttpCode(200)
  @ApiOkResponse({type: HouseholdDto})
  join(
    @MemberId() memberId: string,
    @Body() joining: JoiningDto,
  ): Promise<Household> {
    return this.invitations.join(memberId, joining);
  }
}

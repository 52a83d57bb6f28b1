import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Post,
  Put,
} from '@nestjs/common';
import {ApiCreatedResponse, ApiOkResponse} from '@nestjs/swagger';
import {repeatable} from '@tsumoreshi/core/api/fields';
import {
  displayNameSchema,
  invitationSchema,
  issuedInvitationSchema,
  type Household,
  type Invitation,
  type IssuedInvitation,
} from '@tsumoreshi/core/api/households';
import {createZodDto} from 'nestjs-zod';
import {z} from 'zod';
import {byPartnerAccount} from '../../members/by-partner-account';
import {IdParam} from '../../platform/http/id-param';
import {RateLimit} from '../../platform/rate-limits/rate-limit.decorator';
import {RequestedBook, type BookAccess} from '../book-access';
import {HouseholdDto} from './household.dto';
import {HouseholdsService} from './households.service';
import {InvitationsService} from './invitations.service';

class DisplayNameDto extends createZodDto(displayNameSchema) {}
class DepartureDto extends createZodDto(z.object(repeatable)) {}
class InvitationDto extends createZodDto(invitationSchema) {}
class IssuedInvitationDto extends createZodDto(issuedInvitationSchema) {}

/** The household whose book the request names, so that a late call never reaches the member's next one. */
@Controller('household')
export class HouseholdController {
  constructor(
    private readonly households: HouseholdsService,
    private readonly invitations: InvitationsService,
  ) {}

  @Post('invitations')
  @RateLimit('invitation', byPartnerAccount)
  @ApiCreatedResponse({type: IssuedInvitationDto})
  invite(@RequestedBook() access: BookAccess): Promise<IssuedInvitation> {
    return this.invitations.create(access);
  }

  @Get('invitations')
  @ApiOkResponse({type: [InvitationDto]})
  listInvitations(@RequestedBook() access: BookAccess): Promise<Invitation[]> {
    return this.invitations.list(access);
  }

  @Delete('invitations/:id')
  @HttpCode(204)
  revokeInvitation(
    @RequestedBook() access: BookAccess,
    @Param() {id}: IdParam,
  ): Promise<void> {
    return this.invitations.revoke(access, id);
  }

  @Put('me')
  @ApiOkResponse({type: HouseholdDto})
  rename(
    @RequestedBook() access: BookAccess,
    @Body() {name}: DisplayNameDto,
  ): Promise<Household> {
    return this.households.rename(access, name);
  }

  @Post('people/:id/remove')
  @HttpCode(200)
  @ApiOkResponse({type: HouseholdDto})
  removePerson(
    @RequestedBook() access: BookAccess,
    @Param() {id}: IdParam,
    @Body() {operationId}: DepartureDto,
  ): Promise<Household> {
    return this.households.remove(access, id, operationId);
  }

  @Post('leave')
  @HttpCode(204)
  leave(
    @RequestedBook() access: BookAccess,
    @Body() {operationId}: DepartureDto,
  ): Promise<void> {
    return this.households.leave(access, operationId);
  }

  @Delete()
  @HttpCode(204)
  delete(@RequestedBook() access: BookAccess): Promise<void> {
    return this.households.delete(access);
  }
}

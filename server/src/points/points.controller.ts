import {Controller, Get, Query} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {
  awardPageSchema,
  awardQuerySchema,
  pointSummarySchema,
  type AwardPage,
  type PointSummary,
} from '@tsumoreshi/core/api/points';
import {createZodDto} from 'nestjs-zod';
import {MemberId} from '../members/member-id.decorator';
import {PointsService} from './points.service';

class PointSummaryDto extends createZodDto(pointSummarySchema) {}
class AwardQueryDto extends createZodDto(awardQuerySchema) {}
class AwardPageDto extends createZodDto(awardPageSchema) {}

@Controller('points')
export class PointsController {
  constructor(private readonly points: PointsService) {}

  @Get('summary')
  @ApiOkResponse({type: PointSummaryDto})
  summary(@MemberId() memberId: string): Promise<PointSummary> {
    return this.points.summary(memberId);
  }

  @Get('awards')
  @ApiOkResponse({type: AwardPageDto})
  listAwards(
    @MemberId() memberId: string,
    @Query() {cursor}: AwardQueryDto,
  ): Promise<AwardPage> {
    return this.points.listAwards(memberId, cursor);
  }
}

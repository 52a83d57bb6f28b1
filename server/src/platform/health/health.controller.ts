import {Controller, Get, HttpCode, Inject} from '@nestjs/common';
import {ApiError} from '@tsumoreshi/core/api/api-error';
import {DataSource} from 'typeorm';
import {Public} from '../http/public.decorator';
import {PhotoFilesService} from '../photos/photo-files.service';
import {findSpoolTrouble} from '../photos/spool';
import {SETTINGS, type Settings} from '../settings/settings';

const fail = (reason: string) => {
  throw new ApiError('server_fault', reason);
};

@Controller('health')
export class HealthController {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: DataSource,
    private readonly photos: PhotoFilesService,
  ) {}

  /** Whether this process can do its work. Partners are left out, since the book works without them. */
  @Get()
  @Public()
  async check(): Promise<{status: 'ok'}> {
    await this.database
      .query('select')
      .catch(() => fail('The database is not answering'));
    const trouble =
      (await this.photos.findTrouble()) ??
      (this.settings.runsApi ? await findSpoolTrouble() : null);
    if (trouble) {
      fail(trouble);
    }
    return {status: 'ok'};
  }

  /** Whether the server can be reached at all. Phones ask this to tell online from offline. */
  @Get('ping')
  @Public()
  @HttpCode(204)
  ping(): void {}
}

import {access, constants} from 'node:fs/promises';
import {Controller, Get, HttpCode, Inject} from '@nestjs/common';
import {ApiError} from '@tsumoreshi/core/api/api-error';
import {DataSource} from 'typeorm';
import {Public} from '../http/public.decorator';
import {SETTINGS, type Settings} from '../settings/settings';

const failWith = (reason: string) => () => {
  throw new ApiError('server_fault', reason);
};

@Controller('health')
export class HealthController {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: DataSource,
  ) {}

  /** Whether this process can do its work. Partners are left out, since the book works without them. */
  @Get()
  @Public()
  async check(): Promise<{status: 'ok'}> {
    await this.database
      .query('select')
      .catch(failWith('The database is not answering'));
    await access(this.settings.mediaDirectory, constants.W_OK).catch(
      failWith('The media directory cannot be written'),
    );
    return {status: 'ok'};
  }

  /** Whether the server can be reached at all. Phones ask this to tell online from offline. */
  @Get('ping')
  @Public()
  @HttpCode(204)
  ping(): void {}
}

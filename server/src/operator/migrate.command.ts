import {Inject} from '@nestjs/common';
import {Command, CommandRunner} from 'nest-commander';
import {migrate} from '../platform/database/migrate';
import {SETTINGS, type Settings} from '../platform/settings/settings';

@Command({
  name: 'migrate',
  description: 'Bring the database up to this release',
})
export class MigrateCommand extends CommandRunner {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {
    super();
  }

  async run(): Promise<void> {
    for (const name of await migrate(this.settings.database.url)) {
      console.log(`Ran ${name}`);
    }
    console.log('The database is up to date.');
  }
}

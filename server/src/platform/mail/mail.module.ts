import {Module} from '@nestjs/common';
import {SETTINGS, type Settings} from '../settings/settings';
import {createSmtpMailer, MAILER} from './mailer';
import {NoticeJobs} from './notice.jobs';

@Module({
  providers: [
    {
      provide: MAILER,
      inject: [SETTINGS],
      useFactory: ({mail, partnerTimeoutMs}: Settings) =>
        createSmtpMailer(mail, partnerTimeoutMs),
    },
    NoticeJobs,
  ],
})
export class MailModule {}

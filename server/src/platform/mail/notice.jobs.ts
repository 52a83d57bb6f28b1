import {randomUUID} from 'node:crypto';
import {Inject, Injectable} from '@nestjs/common';
import type {EntityManager} from 'typeorm';
import {PartnerJobHandler} from '../jobs/job.decorators';
import {queueJob} from '../jobs/queue-job';
import {SETTINGS, type Settings} from '../settings/settings';
import {MAILER, type Mailer} from './mailer';
import {writeNotice, type Notice} from './notices';

const SEND_NOTICE = 'send_notice';

interface Delivery {
  key: string;
  to: string;
  notice: Notice;
}

/** Mails the notice once the transaction commits. A member with no verified address gets none. */
export async function queueNotice(
  manager: EntityManager,
  to: string | null,
  notice: Notice,
): Promise<void> {
  if (to !== null) {
    const delivery: Delivery = {key: randomUUID(), to, notice};
    await queueJob(manager, SEND_NOTICE, delivery);
  }
}

@Injectable()
export class NoticeJobs {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(MAILER) private readonly mailer: Mailer,
  ) {}

  @PartnerJobHandler(SEND_NOTICE)
  send({key, to, notice}: Delivery): Promise<void> {
    return this.mailer.send({
      key,
      to,
      ...writeNotice(notice, this.settings.loyalty.name),
    });
  }
}
